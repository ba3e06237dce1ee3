import type { Story } from '.';

export async function addContracts(_story: Story) {}
