import {isTag, type Element} from 'domhandler';
import {parseDocument} from 'htmlparser2';

export function parseBody(bodyHtml: string): Element[] {
  return parseDocument(bodyHtml).children.filter(isTag);
}

export function getChildElements(element: Element): Element[] {
  return element.children.filter(isTag);
}
