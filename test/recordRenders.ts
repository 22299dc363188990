import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The fields of React's fiber that React DevTools also uses to detect a render. */
interface Fiber {
  type: unknown;
  flags: number;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

/** Installed by `setup.js`. */
declare const __REACT_DEVTOOLS_GLOBAL_HOOK__: {
  onCommitFiberRoot(rendererId: number, root: { current: Fiber }): void;
};

const PERFORMED_WORK_FLAG = 1;
const SOURCE_DIRECTORY = join(__dirname, '../src');

const appComponentNames = new Set(
  readdirSync(SOURCE_DIRECTORY, { encoding: 'utf8', recursive: true })
    .filter(path => path.endsWith('.tsx') && !path.endsWith('.test.tsx'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => source.match(/(?<=\b(?:function|class) )[A-Z]\w+/g) ?? []),
);

function listRenderedNames(fiber: Fiber): string[] {
  const isRendered = !fiber.alternate || fiber.flags % 2 === PERFORMED_WORK_FLAG;
  const names = isRendered && typeof fiber.type === 'function' ? [fiber.type.name] : [];
  // A subtree that React skipped is shared with the previous tree, and keeps its old flags.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      names.push(...listRenderedNames(child));
    }
  }
  return names;
}

/**
 * Returns one name for each committed render of a component in `src/` during `action`. Components
 * are matched by name, so a library component with the same name can only raise the count.
 */
export async function recordRenders(action: () => Promise<void>): Promise<string[]> {
  const names: string[] = [];
  const listener = jest
    .spyOn(__REACT_DEVTOOLS_GLOBAL_HOOK__, 'onCommitFiberRoot')
    .mockImplementation((_rendererId, root) => names.push(...listRenderedNames(root.current)));
  try {
    await action();
  } finally {
    listener.mockRestore();
  }
  return names.filter(name => appComponentNames.has(name));
}
