// Trasa skoczka: przeszukiwanie z nawrotami i regułą Warnsdorffa.
// Wejście: bok szachownicy n (do 30), wiersz i kolumna startu.
// Wyjście: plansza z numerami kolejnych pól trasy albo BRAK.
program Main;

{$mode objfpc}{$H+}

const
  RowOffsets: array[0..7] of Integer = (-2, -1, 1, 2, 2, 1, -1, -2);
  ColumnOffsets: array[0..7] of Integer = (1, 2, 2, 1, -1, -2, -2, -1);

type
  TBoard = array of array of Integer;
  TMove = record
    Row, Column, ExitCount: Integer;
    SquaredDistance: Double;
  end;
  TMoves = array of TMove;

function IsFree(const Board: TBoard; Row, Column: Integer): Boolean;
begin
  Result := (Row >= 0) and (Row <= High(Board)) and
    (Column >= 0) and (Column <= High(Board)) and (Board[Row, Column] = 0);
end;

function CreateMove(const Board: TBoard; Row, Column: Integer): TMove;
var
  Center: Double;
  I: Integer;
begin
  Result.Row := Row;
  Result.Column := Column;
  Result.ExitCount := 0;
  for I := 0 to High(RowOffsets) do
    if IsFree(Board, Row + RowOffsets[I], Column + ColumnOffsets[I]) then
      Inc(Result.ExitCount);
  Center := High(Board) / 2;
  Result.SquaredDistance := Sqr(Row - Center) + Sqr(Column - Center);
end;

// Najpierw mniej wyjść, a przy remisie dalej od środka.
function IsBetter(const First, Second: TMove): Boolean;
begin
  if First.ExitCount <> Second.ExitCount then
    Result := First.ExitCount < Second.ExitCount
  else
    Result := First.SquaredDistance > Second.SquaredDistance;
end;

// Zwraca dostępne ruchy posortowane przez wstawianie.
function ListMoves(const Board: TBoard; Row, Column: Integer): TMoves;
var
  NextMove: TMove;
  NextRow, NextColumn, I, J: Integer;
begin
  Result := nil;
  for I := 0 to High(RowOffsets) do
  begin
    NextRow := Row + RowOffsets[I];
    NextColumn := Column + ColumnOffsets[I];
    if not IsFree(Board, NextRow, NextColumn) then
      Continue;
    NextMove := CreateMove(Board, NextRow, NextColumn);
    J := Length(Result);
    while (J > 0) and IsBetter(NextMove, Result[J - 1]) do
      Dec(J);
    Insert(NextMove, Result, J);
  end;
end;

function ExtendTour(var Board: TBoard; Row, Column, Step: Integer): Boolean;
var
  NextMove: TMove;
begin
  Board[Row, Column] := Step;
  if Step = Sqr(Length(Board)) then
    Exit(True);
  for NextMove in ListMoves(Board, Row, Column) do
  begin
    if ExtendTour(Board, NextMove.Row, NextMove.Column, Step + 1) then
      Exit(True);
    // Na pole bez wyjść nie da się wskoczyć później.
    if NextMove.ExitCount = 0 then
      Break;
  end;
  Board[Row, Column] := 0;
  Result := False;
end;

// Gdy trasy nie ma, zwraca pustą tablicę.
function FindKnightsTour(N, Row, Column: Integer): TBoard;
begin
  Result := nil;
  // Przy nieparzystym boku trasa musi się zacząć na kolorze rogów.
  if Odd(N) and Odd(Row + Column) then
    Exit;
  SetLength(Result, N, N);
  if not ExtendTour(Result, Row, Column, 1) then
    Result := nil;
end;

var
  Board: TBoard;
  N, StartRow, StartColumn, Row, Column: Integer;
begin
  Read(N, StartRow, StartColumn);

  Board := FindKnightsTour(N, StartRow, StartColumn);

  if Board = nil then
    WriteLn('BRAK')
  else
    for Row := 0 to N - 1 do
    begin
      for Column := 0 to N - 2 do
        Write(Board[Row, Column], ' ');
      WriteLn(Board[Row, N - 1]);
    end;
end.
