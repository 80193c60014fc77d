// Minimaks z cięciami alfa-beta: rozwiązuje pozycje w kółku i krzyżyku.
// Wejście: q, a potem q plansz, każda jako dziewięć znaków X, O lub kropek.
// Wyjście: dla każdej planszy wartość pozycji i najlepsze pole albo -1.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TCell = 0..8;
  TBoard = array[TCell] of Char;
  TLine = array[0..2] of TCell;

  TChoice = record
    Value, Cell: Integer;
  end;

const
  Empty = '.';
  // Wyniki to -1, 0 i 1, więc dwójka zastępuje nieskończoność.
  InfiniteValue = 2;
  Marks: array[Boolean] of Char = ('O', 'X');
  Lines: array[0..7] of TLine = (
    (0, 1, 2), (3, 4, 5), (6, 7, 8), (0, 3, 6),
    (1, 4, 7), (2, 5, 8), (0, 4, 8), (2, 4, 6));

function EvaluateBoard(const Board: TBoard): Integer;
var
  Line: TLine;
  Mark: Char;
begin
  for Line in Lines do
  begin
    Mark := Board[Line[0]];
    if (Mark <> Empty) and (Mark = Board[Line[1]]) and
      (Mark = Board[Line[2]]) then
      Exit(IfThen(Mark = 'X', 1, -1));
  end;
  Result := 0;
end;

function CountEmptyCells(const Board: TBoard): Integer;
var
  Cell: TCell;
begin
  Result := 0;
  for Cell in TCell do
    if Board[Cell] = Empty then
      Inc(Result);
end;

function Minimax(var Board: TBoard; IsMaxTurn: Boolean;
  Alpha, Beta: Integer): TChoice;
var
  Cell: TCell;
  Candidate: TChoice;
begin
  Result.Value := EvaluateBoard(Board);
  Result.Cell := -1;
  if (Result.Value <> 0) or (CountEmptyCells(Board) = 0) then
    Exit;
  Result.Value := IfThen(IsMaxTurn, -InfiniteValue, InfiniteValue);
  for Cell in TCell do
  begin
    if Board[Cell] <> Empty then
      Continue;
    Board[Cell] := Marks[IsMaxTurn];
    Candidate.Value := Minimax(Board, not IsMaxTurn, Alpha, Beta).Value;
    Candidate.Cell := Cell;
    Board[Cell] := Empty;
    // Nierówności są ostre, bo równy wynik może być tylko ograniczeniem.
    if IsMaxTurn and (Candidate.Value > Result.Value) then
    begin
      Result := Candidate;
      Alpha := Max(Alpha, Candidate.Value);
    end
    else if not IsMaxTurn and (Candidate.Value < Result.Value) then
    begin
      Result := Candidate;
      Beta := Min(Beta, Candidate.Value);
    end;
    // Cięcie: przeciwnik ma wyżej co najmniej równie dobry ruch.
    if Alpha >= Beta then
      Break;
  end;
end;

var
  Q, I: Integer;
  Cell: TCell;
  Board: TBoard;
  IsMaxTurn: Boolean;
  Best: TChoice;
begin
  ReadLn(Q);
  for I := 1 to Q do
  begin
    for Cell in TCell do
      Read(Board[Cell]);
    ReadLn;
    IsMaxTurn := Odd(CountEmptyCells(Board));
    Best := Minimax(Board, IsMaxTurn, -InfiniteValue, InfiniteValue);
    WriteLn(Best.Value, ' ', Best.Cell);
  end;
end.
