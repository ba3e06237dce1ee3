import type { Story } from '.';

export async function addDrawings(_story: Story) {}
