import { writeGeneratedFile } from './content/jsonFiles';
import { buildLitany, loadLitanyEntries } from './content/litany';
import { loadTextLibrary } from './content/textLibrary';

const library = loadTextLibrary();

writeGeneratedFile('litany.json', buildLitany(loadLitanyEntries(), library));
