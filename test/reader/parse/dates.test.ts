import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { readPhotos } from './till';

const dateOf = async (foot) =>
  (await readPhotos(`SPAR\nSUET|1.40\nTOTAL|1.40\nCASH|1.40\n${foot}`)).purchasedAt;

describe('the date of a purchase', () => {
  it.each([
    ['05/03/24 14:07', '2024-03-05T14:07'],
    ['05/03/202414:07', '2024-03-05T14:07'],
    ['05.03.2414:07:33', '2024-03-05T14:07'],
    ['O5/O3/2O24 I4:O7', '2024-03-05T14:07'],
    ['05/03/24 14-07 1111', '2024-03-05T14:07'],
    ['[80]5/03/24 14:07', '2024-03-05T14:07'],
    ['2024-03-05 14:07', '2024-03-05T14:07'],
    ['14:07:33 050CT2024', '2024-10-05T14:07'],
    ['14:07:3305MAR2024', '2024-03-05T14:07'],
    ['14:0705/03/2024', '2024-03-05T14:07'],
    ['14:07:33 05JUL2024', '2024-07-05T14:07'],
    ['14:07:33 05JUL2824', '2024-07-05T14:07'],
    ['05-AG0-2024 14:07', '2024-08-05T14:07'],
    ['05-[HM]ar-2024 14:07', '2024-03-05T14:07'],
    ["5 Nov'24 2:07.PM", '2024-11-05T14:07'],
    ['05 032024 14:07', '2024-03-05T14:07'],
    ['5 de marzo de 2024', '2024-03-05'],
    ['March 5, 2024 12:07 am', '2024-03-05T00:07'],
    ['Fecha: 05/03/2024\nHora: 14:07', '2024-03-05T14:07'],
    ['05/03/2024\nOpen 08:00-22:00', '2024-03-05'],
    ['Date 05/03/24 Time 14:09\nAPPROVED\n1111 05.03.24 14:07', '2024-03-05T14:07'],
  ])('reads %j', async (foot, expected) => {
    expect(await dateOf(foot)).toBe(expected);
  });

  it.each([
    'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC',
    'ene feb mar abr may jun jul ago sep oct nov dic',
    'gener febrer març abril maig juny juliol agost setembre octubre novembre desembre',
  ])('knows the months %s', async (names) => {
    for (const [at, name] of names.split(' ').entries()) {
      expect(await dateOf(`13/${name}/24`)).toBe(`2024-${String(at + 1).padStart(2, '0')}-13`);
    }
  });

  it('is unknown where a doubtful digit puts it in the future', async () => {
    vi.setSystemTime('2024-03-10');
    onTestFinished(() => void vi.useRealTimers());
    expect(await dateOf('05/0[83]/24 14:07')).toBeNull();
    expect(await dateOf('05/0[38]/24 14:07')).toBe('2024-03-05T14:07');
  });

  it.each([
    'EXPIRY 01/09/26',
    'APP EFFECTIVE DATE: 01/05/21',
    'TOTAL UP TO 04/03/24',
    'Válido hasta 19/03/2024 23:59',
    'Any points that you collect after 27/01/24 will be added later',
    'Tel 01.02.03.04.05',
    '1 MARGARINA  10,50',
    '6 SETAS 20 UD',
    'Till software v2.1.15',
    '31/02/2024 10:00',
    '05/03/2091 10:00',
    '05/03/20. 10:00',
  ])('is not %j', async (foot) => {
    expect(await dateOf(foot)).toBeNull();
  });
});
