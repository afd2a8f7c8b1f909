import { countTasks, filterTasks } from '@/utils/tasks/filter-tasks';
import { buildTask } from '@tests/support/factories';

import filterCases from '../../../server/tests/tasks/filter_cases.json';

const buildCategory = (name) => name && { id: name, name };

const tasks = filterCases.tasks.map(({ ownerEmail, project, department, ...fields }) =>
  buildTask({
    ...fields,
    owner: { email: ownerEmail, name: null },
    project: buildCategory(project),
    department: buildCategory(department),
  }),
);

describe.each(filterCases.cases)('$name', ({ filters, expectedTitles, expectedCounts }) => {
  const { project: projectId, department: departmentId, ...otherFilters } = filters;
  const query = { ...otherFilters, projectId, departmentId, today: filterCases.today };

  it('lists the matching tasks in order', () => {
    expect(filterTasks(tasks, query).map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('counts the tasks in scope', () => {
    expect(countTasks(tasks, query)).toEqual(expectedCounts);
  });
});
