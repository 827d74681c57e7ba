import { screen } from '@testing-library/react-native';

/** Returns the types of the host elements that `action` renders again, which gives them new props. */
export async function findRerenderedElements(action: () => Promise<void>): Promise<unknown[]> {
  const elements: { type: unknown; props: object }[] = screen.UNSAFE_root.findAll(
    ({ type }: { type: unknown }) => typeof type === 'string',
  );
  const earlierProps = elements.map(({ props }) => props);
  await action();
  return elements
    .filter(({ props }, index) => props !== earlierProps[index])
    .map(({ type }) => type);
}
