import type { Story } from '.';

export async function addExtraQuotes(_story: Story) {}
