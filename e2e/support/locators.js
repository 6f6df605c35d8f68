export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name });
