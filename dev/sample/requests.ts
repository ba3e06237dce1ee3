import type { Story } from '.';

export async function addRequests(_story: Story) {}
