import { fillTemplate } from '@/domain/lines/fill-template';
import { LINE_TEMPLATES } from '@/domain/lines/templates';

/** Every skip nag of the seeded profile: Maya, in the Balanced voice. */
export const NAG_LINES = LINE_TEMPLATES.balanced.skipNag.map((template) =>
  fillTemplate(template, { name: 'Maya' }),
);
