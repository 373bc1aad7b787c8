// What a refused REST call looks like, for `toMatchObject`.
export const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
