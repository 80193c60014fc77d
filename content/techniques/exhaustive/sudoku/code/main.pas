// Sudoku: nawroty z wyborem pola o najmniejszej liczbie kandydatów.
// Wejście: 81 znaków planszy; 0 albo kropka oznacza puste pole.
// Wyjście: dziewięć wierszy rozwiązania albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  // Pole w wierszu r i kolumnie c ma numer 9 * r + c.
  TBoard = array[0..80] of Integer;
  // Kompilator przechowuje taki zbiór jako maskę bitową.
  TDigits = set of 1..9;
  TSudoku = record
    Board: TBoard;
    RowMasks, ColumnMasks, BlockMasks: array[0..8] of TDigits;
  end;

function GetBlock(Cell: Integer): Integer;
var
  Row, Column: Integer;
begin
  Row := Cell div 9;
  Column := Cell mod 9;
  Result := Row div 3 * 3 + Column div 3;
end;

function GetCandidates(const Sudoku: TSudoku; Cell: Integer): TDigits;
begin
  Result := [1..9] - Sudoku.RowMasks[Cell div 9] -
    Sudoku.ColumnMasks[Cell mod 9] - Sudoku.BlockMasks[GetBlock(Cell)];
end;

function CountDigits(Digits: TDigits): Integer;
var
  Digit: Integer;
begin
  Result := 0;
  for Digit in Digits do
    Inc(Result);
end;

procedure PlaceDigit(var Sudoku: TSudoku; Cell, Digit: Integer);
begin
  Sudoku.Board[Cell] := Digit;
  Include(Sudoku.RowMasks[Cell div 9], Digit);
  Include(Sudoku.ColumnMasks[Cell mod 9], Digit);
  Include(Sudoku.BlockMasks[GetBlock(Cell)], Digit);
end;

procedure RemoveDigit(var Sudoku: TSudoku; Cell, Digit: Integer);
begin
  Sudoku.Board[Cell] := 0;
  Exclude(Sudoku.RowMasks[Cell div 9], Digit);
  Exclude(Sudoku.ColumnMasks[Cell mod 9], Digit);
  Exclude(Sudoku.BlockMasks[GetBlock(Cell)], Digit);
end;

// Zwraca -1, gdy plansza jest pełna.
function ChooseCell(const Sudoku: TSudoku): Integer;
var
  Cell, Count, BestCount: Integer;
begin
  Result := -1;
  BestCount := MaxInt;
  for Cell := 0 to High(TBoard) do
    if Sudoku.Board[Cell] = 0 then
    begin
      // Pole bez kandydatów wygrywa i od razu wymusza nawrót.
      Count := CountDigits(GetCandidates(Sudoku, Cell));
      if Count < BestCount then
      begin
        Result := Cell;
        BestCount := Count;
      end;
    end;
end;

function FillBoard(var Sudoku: TSudoku): Boolean;
var
  Cell, Digit: Integer;
begin
  Cell := ChooseCell(Sudoku);
  if Cell = -1 then
    Exit(True);
  for Digit in GetCandidates(Sudoku, Cell) do
  begin
    PlaceDigit(Sudoku, Cell, Digit);
    if FillBoard(Sudoku) then
      Exit(True);
    RemoveDigit(Sudoku, Cell, Digit);
  end;
  Result := False;
end;

function SolveSudoku(const Givens: TBoard; out Solution: TBoard): Boolean;
var
  Sudoku: TSudoku;
  Cell: Integer;
begin
  Sudoku := Default(TSudoku);
  // Podane cyfry też mogą być ze sobą sprzeczne.
  for Cell := 0 to High(TBoard) do
    if Givens[Cell] <> 0 then
    begin
      if not (Givens[Cell] in GetCandidates(Sudoku, Cell)) then
        Exit(False);
      PlaceDigit(Sudoku, Cell, Givens[Cell]);
    end;
  Result := FillBoard(Sudoku);
  Solution := Sudoku.Board;
end;

function ReadDigit: Integer;
var
  Symbol: Char;
begin
  repeat
    Read(Symbol);
  until not (Symbol in [' ', #9, #10, #13]);
  if Symbol = '.' then
    Result := 0
  else
    Result := Ord(Symbol) - Ord('0');
end;

var
  Givens, Solution: TBoard;
  Cell: Integer;
begin
  for Cell := 0 to High(TBoard) do
    Givens[Cell] := ReadDigit;

  if not SolveSudoku(Givens, Solution) then
    WriteLn('BRAK')
  else
    for Cell := 0 to High(TBoard) do
    begin
      Write(Solution[Cell]);
      if Cell mod 9 = 8 then
        WriteLn;
    end;
end.
