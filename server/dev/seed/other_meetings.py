"""The club's meetings and tasks outside the board."""

from dev.seed.client import backdate, build_item, get_date, get_time
from dev.seed.club import ADA, JUNE, OMAR, SAM, TOMAS, Club, list_participants


def create_other_meetings(club: Club) -> None:
    with backdate(-20, "19:00"):
        hold_kitchen_meeting(club)
    with backdate(0, "10:00"):
        hold_one_on_one(club)
    with backdate(-2, "12:00"):
        plan_meetings(club)
        create_standalone_tasks(club)


def hold_kitchen_meeting(club: Club) -> None:
    """Omar organized this meeting before his trial expired."""
    omar = club.omar
    meeting = omar.create_meeting(
        "Kitchen refit",
        get_time(-20, "19:00"),
        [build_item("Appliances", 20, "Omar"), build_item("Timetable", 10)],
        durationMin=30,
        location="Hall kitchen",
        projectId=club.category_ids["Hall repairs"],
        participants=list_participants(ADA, TOMAS),
    )
    omar.add_decision(meeting, "Appliances", "We agreed to replace the freezer first.")
    omar.add_note(meeting, "Timetable", "The kitchen closes for one week at half term.")
    task_id = omar.add_task_note(meeting, "Appliances", "Measure the alcove", OMAR, get_date(-14))
    omar.finish_meeting(meeting)
    omar.send_minutes(meeting)
    omar.set_task_status(task_id, "done")


def hold_one_on_one(club: Club) -> None:
    ada = club.ada
    meeting = ada.create_meeting(
        "One-on-one with Sam",
        get_time(0, "10:00"),
        [build_item("Check-in", 5), build_item("Volunteers", 15), build_item("Next steps", 10)],
        durationMin=30,
        videoLink="https://meet.example.com/ada-and-sam",
        participants=list_participants(SAM),
    )
    ada.add_note(meeting, "Volunteers", "Two new volunteers can help on Saturdays.")
    ada.add_decision(meeting, "Volunteers", "Sam takes over the rota from next month.")
    ada.add_task_note(meeting, "Next steps", "Tell the coaches about the freeze", SAM, get_date(10))
    ada.finish_meeting(meeting)


def plan_meetings(club: Club) -> None:
    club.ada.create_meeting(
        "Spring fair planning",
        get_time(3, "09:15"),
        [
            build_item("Stalls", 15, "Tomás"),
            build_item("Volunteers", 10, "Sam"),
            build_item("Publicity", 10, "June"),
            build_item("Wet weather plan", 10),
        ],
        durationMin=45,
        location="Riverside Café",
        projectId=club.category_ids["Spring fair"],
        departmentId=club.category_ids["Events"],
        participants=list_participants(SAM, TOMAS, JUNE),
    )
    club.ada.create_meeting(
        "Hall users’ committee",
        get_time(8, "19:00"),
        [build_item("Booking calendar", 20), build_item("Storage", 20), build_item("Heating", 15)],
        location="Main hall",
        projectId=club.category_ids["Hall repairs"],
        participants=list_participants(OMAR, TOMAS),
    )
    club.ada.create_meeting(
        "Annual general meeting",
        None,
        [build_item("Chair’s report", 20, "Ada"), build_item("Election of officers", 30)],
        durationMin=90,
        projectId=club.category_ids["Board"],
    )


def create_standalone_tasks(club: Club) -> None:
    club.ada.add_standalone_task(
        "Update the volunteer list",
        dueDate=get_date(20).isoformat(),
        departmentId=club.category_ids["Events"],
    )
    club.ada.add_standalone_task(
        "File the annual return",
        description="The form needs two trustees’ signatures.",
        dueDate=get_date(-1).isoformat(),
        departmentId=club.category_ids["Finance"],
    )
