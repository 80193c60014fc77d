import {drawFlowchart} from '@kit';

export const euclid = drawFlowchart([
  {input: 'a, b'},
  {while: 'b ≠ 0', do: ['r ← a mod b\na ← b\nb ← r']},
  {output: 'a'},
]);

export const bubbleSort = drawFlowchart([
  {input: 'n, a[0..n − 1]'},
  {
    for: 'i',
    from: 'n − 1',
    downTo: 1,
    do: [
      'zamiana ← fałsz',
      {
        for: 'j',
        from: 0,
        to: 'i − 1',
        do: [
          {
            if: 'a[j] > a[j + 1]',
            then: ['zamień a[j] z a[j + 1]\nzamiana ← prawda'],
          },
        ],
      },
      {if: 'nie zamiana', then: [{break: true}]},
    ],
  },
  {output: 'a'},
]);

export const binarySearch = drawFlowchart([
  {input: 'a, n, x'},
  'l ← 0\nr ← n − 1',
  {
    while: 'l ≤ r',
    do: [
      's ← (l + r) div 2',
      {
        if: 'a[s] = x',
        then: [{return: 's'}],
        else: [{if: 'a[s] < x', then: ['l ← s + 1'], else: ['r ← s − 1']}],
      },
    ],
  },
  {return: '−1'},
]);

export const insertionSort = drawFlowchart([
  {
    for: 'i',
    from: 1,
    to: 'n − 1',
    do: [
      'x ← a[i]\nj ← i − 1',
      {while: 'j ≥ 0 oraz a[j] > x', do: ['a[j + 1] ← a[j]\nj ← j − 1']},
      'a[j + 1] ← x',
    ],
  },
]);

export const dutchFlag = drawFlowchart([
  {
    while: 's ≤ r',
    do: [
      {
        if: 'a[s] = 0',
        then: ['zamień a[l] z a[s]\nl ← l + 1\ns ← s + 1'],
        else: [
          {
            if: 'a[s] = 1',
            then: ['s ← s + 1'],
            else: ['zamień a[s] z a[r]\nr ← r − 1'],
          },
        ],
      },
    ],
  },
  {output: 'a'},
]);

export const heron = drawFlowchart([
  {input: 'a, ε'},
  'x ← a',
  {
    repeat: [
      'p ← x\nx ← (x + a / x) / 2',
      {if: 'x = 0', then: [{output: '„zero”'}, {break: true}]},
    ],
    until: '|x − p| < ε',
  },
  {output: 'x'},
]);

export const quicksort = drawFlowchart(
  [
    {
      if: 'l < r',
      then: [
        {call: 'p ← podziel(a, l, r)'},
        {call: 'sortuj(a, l, p − 1)'},
        {call: 'sortuj(a, p + 1, r)'},
      ],
    },
  ],
  {start: 'sortuj(a, l, r)'},
);

export const quadraticEquation = drawFlowchart([
  {input: 'a, b, c'},
  'Δ ← b² − 4ac',
  {
    if: 'Δ < 0',
    then: [{output: '„brak pierwiastków”'}],
    else: [
      {
        if: 'Δ = 0',
        then: ['x ← −b / (2a)', {output: 'x'}],
        else: [
          'x₁ ← (−b − √Δ) / (2a)\nx₂ ← (−b + √Δ) / (2a)',
          {output: 'x₁, x₂'},
        ],
      },
    ],
  },
]);

export const hoarePartition = drawFlowchart([
  {
    repeat: [
      {repeat: ['i ← i + 1'], until: 'a[i] ≥ x'},
      {while: 'a[j] > x', do: ['j ← j − 1']},
      {
        if: 'i ≥ j',
        then: [{break: true}],
        else: [{if: 'i = n', then: [{break: true}]}],
      },
      'zamień a[i] z a[j]',
    ],
  },
  {return: 'j'},
]);

export const sieve = drawFlowchart([
  {input: 'n'},
  'i ← 2',
  {
    while: 'i · i ≤ n',
    do: [
      {
        if: 'pierwsza[i]',
        then: [
          'j ← i · i',
          {while: 'j ≤ n', do: ['pierwsza[j] ← fałsz\nj ← j + i']},
        ],
      },
      'i ← i + 1',
    ],
  },
  {output: 'wszystkie liczby, które nie zostały wykreślone'},
]);

export const shuntingYard = drawFlowchart([
  {
    while: 'jest symbol s',
    do: [
      {
        if: 's to liczba',
        then: [{output: 's'}],
        else: [
          {
            if: 's = „(”',
            then: ['połóż s na stos'],
            else: [
              {
                if: 's = „)”',
                then: [{call: 'zdejmij do „(”'}],
                else: [{call: 'zdejmij silniejsze'}, 'połóż s na stos'],
              },
            ],
          },
        ],
      },
    ],
  },
  {output: 'stos'},
]);
