import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import lodash from 'lodash';
import { Marked } from 'marked';
import { OWNER_GUIDE, ROOT } from '#scripts/bootstrap.js';

/** @import { Tokens } from 'marked' */

const anchorOf = (/** @type {string} */ title) => lodash.kebabCase(title);

const markdown = new Marked({
  renderer: {
    heading({ depth, text, tokens }) {
      return `<h${depth} id="${anchorOf(text)}">${this.parser.parseInline(tokens)}</h${depth}>\n`;
    },
  },
});

/** French puts a space before these signs, and a line must not start with one. */
const withUnbrokenSigns = (/** @type {string} */ text) => text.replace(/ (?=[:;?!»…])|(?<=«) /g, '\u00a0');

/** Puts a list of the sections before the first of them. */
function withContents(/** @type {string} */ text) {
  const sections = /** @type {Tokens.Heading[]} */ (
    markdown.lexer(text).filter((token) => token.type === 'heading' && token.depth === 2)
  );
  const links = sections.map(({ text: title }) => `- [${title}](#${anchorOf(title)})`).join('\n');
  return text.replace(/^(?=## )/m, () => `<nav aria-label="Sommaire">\n\n${links}\n\n</nav>\n\n`);
}

/**
 * Writes the owner's guide as a page that needs no script and no sign-in.
 * @param {string} folder
 * @param {string[]} fontTags
 */
export async function writeGuide(folder, fontTags) {
  const text = await readFile(join(ROOT, OWNER_GUIDE), 'utf8');
  const body = await markdown.parse(withContents(withUnbrokenSigns(text)));
  const page = join(folder, 'guide.html');
  const frame = await readFile(page, 'utf8');
  await writeFile(
    page,
    frame.replace('</head>', `${fontTags.join('')}</head>`).replace('</main>', () => `${body}</main>`),
  );
}
