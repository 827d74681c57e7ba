// SCAFFOLD: the owner replaces this file.
export function BillingControls(_props: { billing: object }): null {
  return null;
}
