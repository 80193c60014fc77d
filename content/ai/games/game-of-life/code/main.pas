// Gra w życie: oblicza kolejne pokolenia na planszy o sklejonych brzegach.
// Wejście: n, m, liczba pokoleń t, a potem n wierszy (# żywa, . martwa).
// Wyjście: plansza po t pokoleniach.
program Main;

{$mode objfpc}{$H+}

const
  Alive = '#';
  Dead = '.';

type
  TBoard = array of array of Char;

function CountNeighbors(const Board: TBoard; Row, Column: Integer): Integer;
var
  N, M, Dr, Dc: Integer;
  Cell: Char;
begin
  N := Length(Board);
  M := Length(Board[0]);
  Result := 0;
  for Dr := -1 to 1 do
    for Dc := -1 to 1 do
    begin
      // Dodajemy N i M, żeby reszty nie wyszły ujemne.
      Cell := Board[(Row + Dr + N) mod N, (Column + Dc + M) mod M];
      if ((Dr <> 0) or (Dc <> 0)) and (Cell = Alive) then
        Inc(Result);
    end;
end;

function ComputeNextState(const Board: TBoard; Row, Column: Integer): Char;
begin
  case CountNeighbors(Board, Row, Column) of
    3: Result := Alive;
    2: Result := Board[Row, Column];
  else
    Result := Dead;
  end;
end;

function SimulateLife(Board: TBoard; GenerationCount: Integer): TBoard;
var
  Next: TBoard;
  K, Row, Column: Integer;
begin
  for K := 1 to GenerationCount do
  begin
    // Przypisanie nie kopiuje tablicy, więc każde pokolenie dostaje nową.
    Next := nil;
    SetLength(Next, Length(Board), Length(Board[0]));
    for Row := 0 to High(Board) do
      for Column := 0 to High(Board[Row]) do
        Next[Row, Column] := ComputeNextState(Board, Row, Column);
    Board := Next;
  end;
  Result := Board;
end;

var
  Board: TBoard;
  N, M, GenerationCount, Row, Column: Integer;
begin
  ReadLn(N, M, GenerationCount);
  SetLength(Board, N, M);
  for Row := 0 to N - 1 do
  begin
    for Column := 0 to M - 1 do
      Read(Board[Row, Column]);
    ReadLn;
  end;

  Board := SimulateLife(Board, GenerationCount);

  for Row := 0 to N - 1 do
  begin
    for Column := 0 to M - 1 do
      Write(Board[Row, Column]);
    WriteLn;
  end;
end.
