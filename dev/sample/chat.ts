import type { Story } from '.';

export async function addChat(_story: Story) {}
