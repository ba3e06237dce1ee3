import type { Story } from '.';

export async function addPortfolio(_story: Story) {}
