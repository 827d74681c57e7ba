import { getAllEntries, getEntry } from '@/domain/dictionary/entries';

import { getIntakeGuide } from '../getIntakeGuide';

function getGuide(entryId: string, weightKg: number | null = 10) {
  return getIntakeGuide(getEntry(entryId), weightKg);
}

describe('the guide of an additive with a numeric ADI', () => {
  it('is 50 mg a day for an ADI of 5 and a weight of 10 kg', () => {
    expect(getGuide('advantame', 10)).toMatchObject({
      type: 'numeric',
      adiMgPerKg: 5,
      mgPerDay: 50,
    });
  });

  it('keeps the ADI without a weight', () => {
    expect(getGuide('advantame', null)).toMatchObject({ adiMgPerKg: 5, mgPerDay: null });
  });

  it('has no floating-point noise', () => {
    expect(getGuide('sodium_nitrite', 10)).toMatchObject({ mgPerDay: 0.7 });
  });

  it('keeps every digit of a small value', () => {
    expect(getGuide('propiconazole', 1.1)).toMatchObject({ mgPerDay: 0.0209 });
  });

  it('prefers Japan’s own evaluation', () => {
    expect(getGuide('advantame')).toMatchObject({
      evaluation: { body: 'fscj', year: 2013, isForeignBody: false },
    });
  });

  it('flags an evaluation by a foreign body', () => {
    expect(getGuide('aspartame')).toMatchObject({
      evaluation: { body: 'jecfa', isForeignBody: true },
    });
  });

  it('names what the value is expressed as', () => {
    expect(getGuide('sodium_benzoate')).toMatchObject({
      evaluation: { expressedAs: { ja: '安息香酸', en: 'benzoic acid' } },
    });
  });

  it('lists the other additives that share the allowance', () => {
    expect(getGuide('potassium_sorbate')).toMatchObject({
      isGroupAdi: true,
      groupEntryIds: ['sorbic_acid', 'calcium_sorbate'],
    });
  });

  it('has no group for an ADI of its own', () => {
    expect(getGuide('aspartame')).toMatchObject({ isGroupAdi: false, groupEntryIds: [] });
  });

  it('reports another body’s different value', () => {
    expect(getGuide('red_102')).toMatchObject({
      adiMgPerKg: 4,
      differingEvaluations: [{ body: 'efsa', adiMgPerKg: 0.7 }],
    });
  });

  it('reports another body’s withdrawal', () => {
    expect(getGuide('sulfur_dioxide')).toMatchObject({
      differingEvaluations: [{ body: 'efsa', status: 'withdrawn' }],
    });
  });

  it('omits another body’s equal value', () => {
    expect(getGuide('aspartame')).toMatchObject({ differingEvaluations: [] });
  });

  it('has an ADI for 117 additives', () => {
    expect(getAllEntries().filter((entry) => entry.adiMgPerKg !== null)).toHaveLength(117);
  });
});

describe('the guide of an additive without a numeric ADI', () => {
  it.each([
    ['xanthan_gum', 'notSpecified'],
    ['citric_acid', 'notSpecified'],
    ['safflower_yellow', 'notAllocated'],
    ['phosphoric_acid', 'notAnAdi'],
    ['beta_carotene', 'otherConclusion'],
    ['diphenyl', 'otherConclusion'],
    ['red_106', 'notInDictionary'],
  ])('gives %s the type %s', (entryId, expectedType) => {
    expect(getGuide(entryId).type).toBe(expectedType);
  });

  it('does not substitute the number of a body with lower precedence', () => {
    expect(getGuide('monosodium_glutamate')).toMatchObject({
      type: 'notSpecified',
      differingEvaluations: [{ body: 'efsa', adiMgPerKg: 30 }],
    });
  });

  it('states a weekly tolerable intake in its note', () => {
    expect(getGuide('aluminium_potassium_sulfate')).toMatchObject({
      evaluation: {
        adiMgPerKg: null,
        note: {
          en: 'In place of an ADI, there is a tolerable weekly intake from the whole diet: 2.1 mg (as aluminium) per kg of body weight.',
        },
      },
    });
  });
});

describe('the guide of a name for several substances', () => {
  it.each(['emulsifier', 'preservative'])('has no value for %s', (entryId) => {
    expect(getGuide(entryId)).toEqual({ type: 'collective' });
  });

  it('is one guide when all members share a value', () => {
    expect(getGuide('water_soluble_annatto')).toMatchObject({ type: 'numeric', mgPerDay: 6 });
  });

  it('reports a differing value once when several members have it', () => {
    expect(getGuide('phosphates')).toMatchObject({
      differingEvaluations: [{ body: 'efsa', adiMgPerKg: 40 }],
    });
  });

  it('gives each member its own guide when their values differ', () => {
    expect(getGuide('caramel_colours')).toMatchObject({
      type: 'perMember',
      members: [
        { entryId: 'caramel_1', guide: { type: 'notSpecified' } },
        { entryId: 'caramel_2', guide: { mgPerDay: 1600 } },
        { entryId: 'caramel_3', guide: { mgPerDay: 2000 } },
        { entryId: 'caramel_4', guide: { mgPerDay: 2000 } },
      ],
    });
  });

  it.each(['sulfites', 'stevia', 'parabens'])(
    'does not extend a value to the unevaluated members of %s',
    (entryId) => {
      expect(getGuide(entryId).type).toBe('perMember');
    },
  );

  it('reports the ADI of each component without multiplying it', () => {
    expect(getGuide('turmeric_colour')).toMatchObject({
      members: [
        { name: { ja: 'クルクミン' }, entryId: null, guide: { adiMgPerKg: 3, mgPerDay: null } },
        { name: { ja: 'ウコンオレオレジン' }, entryId: null, guide: { type: 'notAllocated' } },
      ],
    });
  });

  it('includes the other additives that a legal name can stand for', () => {
    expect(getGuide('gallic_acid')).toMatchObject({
      members: [
        { name: { ja: '没食子酸' }, entryId: null, guide: { type: 'notInDictionary' } },
        { entryId: 'propyl_gallate', guide: { mgPerDay: 14 } },
      ],
    });
  });
});
