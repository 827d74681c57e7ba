/** The package ships types only for its root, which would add every icon to the bundle. */
declare module '@lucide/lab/dist/esm/icons/*' {
  import type { LucideIconNode } from 'lucide-react-native';

  const iconNode: LucideIconNode[];
  export default iconNode;
}
