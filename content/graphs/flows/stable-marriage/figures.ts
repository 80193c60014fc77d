import {
  addLegend,
  addTitle,
  drawGraph,
  drawGrid,
  stackHorizontally,
  type CellTone,
  type Drawing,
} from '@kit';
import {COMPANY_PREFERENCES, STUDENT_PREFERENCES} from './sample';

interface Proposal {
  proposer: number;
  receiver: number;
  /** The partner of each receiver after this proposal. */
  partners: number[];
}

const NONE = -1;
const STUDENTS = ['A', 'B', 'C', 'D'];
const COMPANIES = ['W', 'X', 'Y', 'Z'];
const RANKING_CELL_SIZE = {cellWidth: 29, cellHeight: 29};

function traceGaleShapley(
  proposerPreferences: number[][],
  receiverPreferences: number[][],
): {history: Proposal[]; partners: number[]} {
  const partners = receiverPreferences.map(() => NONE);
  const nextChoices = proposerPreferences.map(() => 0);
  const history: Proposal[] = [];
  for (const firstProposer of proposerPreferences.keys()) {
    let unmatched = firstProposer;
    while (unmatched !== NONE) {
      const proposer = unmatched;
      const receiver = proposerPreferences[proposer][nextChoices[proposer]++];
      const ranking = receiverPreferences[receiver];
      const current = partners[receiver];
      if (
        current === NONE ||
        ranking.indexOf(proposer) < ranking.indexOf(current)
      ) {
        partners[receiver] = proposer;
        unmatched = current;
      }
      history.push({proposer, receiver, partners: [...partners]});
    }
  }
  return {history, partners};
}

const {history, partners: studentOfCompany} = traceGaleShapley(
  STUDENT_PREFERENCES,
  COMPANY_PREFERENCES,
);
const studentOptimal = STUDENTS.map((_, student) =>
  studentOfCompany.indexOf(student),
);
const companyOptimal = traceGaleShapley(
  COMPANY_PREFERENCES,
  STUDENT_PREFERENCES,
).partners;

function getChoiceTone(student: number, rank: number): CellTone {
  const matchedRank = STUDENT_PREFERENCES[student].indexOf(
    studentOptimal[student],
  );
  if (rank < matchedRank) {
    return {tone: 'danger', dashed: true};
  }
  return rank === matchedRank && 'success';
}

function getProposalTone(row: number, company: number): CellTone {
  const {proposer, receiver, partners} = history[row];
  if (company !== receiver) {
    return partners[company] === NONE && 'muted';
  }
  return partners[company] === proposer
    ? 'primary'
    : {tone: 'warning', dashed: true};
}

function drawMatching(title: string, companyOfStudent: number[]): Drawing {
  const notes = new Map<string, string>();
  for (const [student, company] of companyOfStudent.entries()) {
    notes.set(
      STUDENTS[student],
      `${STUDENT_PREFERENCES[student].indexOf(company) + 1}.`,
    );
    notes.set(
      COMPANIES[company],
      `${COMPANY_PREFERENCES[company].indexOf(student) + 1}.`,
    );
  }
  const edges = companyOfStudent.map((company, student) => ({
    from: STUDENTS[student],
    to: COMPANIES[company],
    bend: 0,
  }));
  return addTitle(
    drawGraph(
      {edges},
      {
        layers: [STUDENTS, COMPANIES],
        maxWidth: 150,
        height: 200,
        radius: 13,
        notes,
        edges: () => 'success',
      },
    ),
    title,
  );
}

export const preferences = addLegend(
  stackHorizontally(
    [
      addTitle(
        drawGrid(
          STUDENT_PREFERENCES.map(ranking =>
            ranking.map(company => COMPANIES[company]),
          ),
          {rowHeaders: STUDENTS, ...RANKING_CELL_SIZE, tones: getChoiceTone},
        ),
        'listy studentów',
      ),
      addTitle(
        drawGrid(
          COMPANY_PREFERENCES.map(ranking =>
            ranking.map(student => STUDENTS[student]),
          ),
          {
            rowHeaders: COMPANIES,
            ...RANKING_CELL_SIZE,
            tones: (company, rank) =>
              COMPANY_PREFERENCES[company][rank] ===
                studentOfCompany[company] && 'success',
          },
        ),
        'listy firm',
      ),
    ],
    {gap: 20, align: 'start'},
  ),
  [
    {tone: 'success', label: 'końcowa para'},
    {tone: 'danger', dashed: true, label: 'nieudane zgłoszenie'},
  ],
);

export const proposals = addLegend(
  drawGrid(
    history.map(({partners}) =>
      partners.map(student => (student === NONE ? null : STUDENTS[student])),
    ),
    {
      rowHeaders: history.map(
        ({proposer, receiver}, row) =>
          `${row + 1}. ${STUDENTS[proposer]} → ${COMPANIES[receiver]}`,
      ),
      columnHeaders: COMPANIES.map(company => `k[${company}]`),
      cellWidth: 48,
      cellHeight: 30,
      tones: getProposalTone,
    },
  ),
  [
    {tone: 'primary', label: 'nowy kandydat'},
    {tone: 'warning', dashed: true, label: 'obronił miejsce'},
  ],
);

export const twoMatchings = stackHorizontally(
  [
    drawMatching('zgłaszają się studenci', studentOptimal),
    drawMatching('zgłaszają się firmy', companyOptimal),
  ],
  {gap: 20},
);
