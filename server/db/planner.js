/** How both databases plan their queries, as command-line parameters. */
export const PLANNER_PARAMETERS = [
  // Compiling costs more than any of these queries.
  ...['-c', 'jit=off'],
  // The default is for spinning disks, and has a page of rows read every building to find its names.
  ...['-c', 'random_page_cost=1.1'],
];
