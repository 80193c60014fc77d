import {
  addLegend,
  drawArray,
  drawBarChart,
  drawSteps,
  type Drawing,
} from '@kit';
import {
  insertionSort,
  measureSorts,
  OperationCounter,
  selectionSort,
} from './algorithm';
import {createInput, type Pattern} from './inputs';

interface Student {
  name: string;
  grade: number;
}

const SIZE = 1000;
const TIED_GRADE = 5;
const STUDENTS: Student[] = [
  {name: 'Ada', grade: 5},
  {name: 'Bartek', grade: 4},
  {name: 'Ewa', grade: 5},
  {name: 'Igor', grade: 3},
];

function drawComparisons(pattern: Pattern): Drawing {
  return drawBarChart(
    measureSorts(createInput(pattern, SIZE)).map(({label, comparisons}) => ({
      label,
      value: comparisons,
    })),
    {horizontal: true, title: 'liczba porównań'},
  );
}

function sortByGrade(sort: typeof insertionSort): Student[] {
  const students = [...STUDENTS];
  sort(students, new OperationCounter<Student>(({grade}) => grade));
  return students;
}

function drawStudents(students: Student[]): Drawing {
  return drawArray(
    students.map(({name, grade}) => `${name} ${grade}`),
    {
      indexes: false,
      cellWidth: 74,
      tones: index => students[index].grade === TIED_GRADE && 'accent',
    },
  );
}

export const randomInput = drawComparisons('random');

export const nearlySortedInput = drawComparisons('nearlySorted');

export const stability = addLegend(
  drawSteps(
    [
      {label: 'lista alfabetyczna', drawing: drawStudents(STUDENTS)},
      {
        label: 'wstawianie (stabilne)',
        drawing: drawStudents(sortByGrade(insertionSort)),
      },
      {
        label: 'wybieranie (niestabilne)',
        drawing: drawStudents(sortByGrade(selectionSort)),
      },
    ],
    {columns: 1, numbered: false},
  ),
  [{tone: 'accent', label: 'równe klucze'}],
);
