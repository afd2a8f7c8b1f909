from minutebook.accounts import routes as account_routes
from minutebook.action_links import routes as action_link_routes
from minutebook.agenda import routes as agenda_routes
from minutebook.agenda_templates import routes as template_routes
from minutebook.announcements import routes as announcement_routes
from minutebook.attendance import routes as attendance_routes
from minutebook.billing import routes as billing_routes
from minutebook.core import health
from minutebook.deliveries import routes as delivery_routes
from minutebook.documents import pages as document_pages
from minutebook.documents import routes as document_routes
from minutebook.hand_over import routes as hand_over_routes
from minutebook.legal import routes as legal_routes
from minutebook.meetings import routes as meeting_routes
from minutebook.minutes import routes as minutes_routes
from minutebook.notes import routes as note_routes
from minutebook.organizations import category_routes
from minutebook.organizations import routes as organization_routes
from minutebook.search import routes as search_routes
from minutebook.tasks import routes as task_routes
from minutebook.user_data import routes as user_data_routes

BLUEPRINTS = [
    account_routes.blueprint,
    action_link_routes.blueprint,
    agenda_routes.blueprint,
    announcement_routes.blueprint,
    attendance_routes.blueprint,
    billing_routes.blueprint,
    category_routes.blueprint,
    delivery_routes.blueprint,
    document_pages.blueprint,
    document_routes.blueprint,
    hand_over_routes.blueprint,
    health.blueprint,
    legal_routes.blueprint,
    meeting_routes.blueprint,
    minutes_routes.blueprint,
    note_routes.blueprint,
    organization_routes.blueprint,
    search_routes.blueprint,
    task_routes.blueprint,
    user_data_routes.blueprint,
    template_routes.blueprint,
]
