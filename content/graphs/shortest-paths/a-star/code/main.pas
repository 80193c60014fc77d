// Algorytm A*: najtańsza trasa z S do M na planszy (# to ściana, ~ to bagno).
// Wejście: wysokość i szerokość planszy, a potem jej wiersze.
// Wyjście: koszt i kolejne pola trasy (wiersz, kolumna) albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  Types;

const
  Inf = High(Integer);
  SwampCost = 3;
  Directions: array[0..3] of TPoint = (
    (X: 0; Y: -1), (X: -1; Y: 0), (X: 1; Y: 0), (X: 0; Y: 1));

type
  TBoard = array of array of Char;
  TPath = array of TPoint;
  TPrevious = array of array of TPoint;
  TEntry = record
    F, H: Integer;
    Cell: TPoint;
  end;
  TMinHeap = record
    Entries: array of TEntry;
    Size: Integer;
  end;

// Przy równych F wygrywa pole bliższe celu.
function IsBefore(const A, B: TEntry): Boolean;
begin
  if A.F <> B.F then
    Result := A.F < B.F
  else if A.H <> B.H then
    Result := A.H < B.H
  else if A.Cell.Y <> B.Cell.Y then
    Result := A.Cell.Y < B.Cell.Y
  else
    Result := A.Cell.X < B.Cell.X;
end;

procedure PushEntry(var Heap: TMinHeap; const Entry: TEntry);
var
  I: Integer;
begin
  if Heap.Size = Length(Heap.Entries) then
    SetLength(Heap.Entries, 2 * Heap.Size + 1);
  I := Heap.Size;
  Inc(Heap.Size);
  while (I > 0) and IsBefore(Entry, Heap.Entries[(I - 1) div 2]) do
  begin
    Heap.Entries[I] := Heap.Entries[(I - 1) div 2];
    I := (I - 1) div 2;
  end;
  Heap.Entries[I] := Entry;
end;

function PopEntry(var Heap: TMinHeap): TEntry;
var
  Last: TEntry;
  I, Child: Integer;
begin
  Result := Heap.Entries[0];
  Dec(Heap.Size);
  Last := Heap.Entries[Heap.Size];
  I := 0;
  while 2 * I + 1 < Heap.Size do
  begin
    Child := 2 * I + 1;
    if (Child + 1 < Heap.Size) and
      IsBefore(Heap.Entries[Child + 1], Heap.Entries[Child]) then
      Inc(Child);
    if not IsBefore(Heap.Entries[Child], Last) then
      Break;
    Heap.Entries[I] := Heap.Entries[Child];
    I := Child;
  end;
  Heap.Entries[I] := Last;
end;

// Odległość Manhattan nie zawyża, bo krok kosztuje co najmniej 1.
function EstimateCost(Cell, Target: TPoint): Integer;
begin
  Result := Abs(Cell.Y - Target.Y) + Abs(Cell.X - Target.X);
end;

function CanEnter(const Board: TBoard; Cell: TPoint): Boolean;
begin
  Result := (Cell.Y >= 0) and (Cell.Y < Length(Board)) and
    (Cell.X >= 0) and (Cell.X < Length(Board[0])) and
    (Board[Cell.Y, Cell.X] <> '#');
end;

function RestorePath(const Previous: TPrevious; Source, Target: TPoint): TPath;
var
  Cell: TPoint;
  StepCount, I: Integer;
begin
  StepCount := 0;
  Cell := Target;
  while Cell <> Source do
  begin
    Inc(StepCount);
    Cell := Previous[Cell.Y, Cell.X];
  end;
  Result := nil;
  SetLength(Result, StepCount + 1);
  Result[StepCount] := Target;
  for I := StepCount downto 1 do
    Result[I - 1] := Previous[Result[I].Y, Result[I].X];
end;

// Zwraca koszt trasy zapisanej w Path albo Inf, gdy cel jest nieosiągalny.
function AStar(const Board: TBoard; Source, Target: TPoint;
  out Path: TPath): Integer;
var
  Costs: array of array of Integer;
  Previous: TPrevious;
  Queue: TMinHeap;

  procedure OpenCell(Cell: TPoint; Cost: Integer);
  var
    Entry: TEntry;
  begin
    Costs[Cell.Y, Cell.X] := Cost;
    Entry.Cell := Cell;
    Entry.H := EstimateCost(Cell, Target);
    Entry.F := Cost + Entry.H;
    PushEntry(Queue, Entry);
  end;

var
  Entry: TEntry;
  U, V, Direction: TPoint;
  Y, X, Cost, Weight: Integer;
begin
  SetLength(Costs, Length(Board), Length(Board[0]));
  SetLength(Previous, Length(Board), Length(Board[0]));
  for Y := 0 to High(Board) do
    for X := 0 to High(Board[0]) do
      Costs[Y, X] := Inf;
  Queue := Default(TMinHeap);
  OpenCell(Source, 0);
  while Queue.Size > 0 do
  begin
    Entry := PopEntry(Queue);
    U := Entry.Cell;
    Cost := Costs[U.Y, U.X];
    if U = Target then
    begin
      Path := RestorePath(Previous, Source, Target);
      Exit(Cost);
    end;
    // Nieaktualny wpis: znamy już tańsze dojście do tego pola.
    if Entry.F > Cost + Entry.H then
      Continue;
    for Direction in Directions do
    begin
      V := U + Direction;
      if not CanEnter(Board, V) then
        Continue;
      if Board[V.Y, V.X] = '~' then
        Weight := SwampCost
      else
        Weight := 1;
      if Cost + Weight < Costs[V.Y, V.X] then
      begin
        Previous[V.Y, V.X] := U;
        OpenCell(V, Cost + Weight);
      end;
    end;
  end;
  Result := Inf;
end;

var
  Board: TBoard;
  Path: TPath;
  Source, Target, Cell: TPoint;
  Height, Width, Y, X, Cost: Integer;
begin
  ReadLn(Height, Width);
  SetLength(Board, Height, Width);
  for Y := 0 to Height - 1 do
  begin
    for X := 0 to Width - 1 do
    begin
      Read(Board[Y, X]);
      if Board[Y, X] = 'S' then
        Source := Point(X, Y)
      else if Board[Y, X] = 'M' then
        Target := Point(X, Y);
    end;
    ReadLn;
  end;

  Cost := AStar(Board, Source, Target, Path);

  if Cost = Inf then
    WriteLn('BRAK')
  else
  begin
    WriteLn(Cost);
    for Cell in Path do
      WriteLn(Cell.Y, ' ', Cell.X);
  end;
end.
