// Cykl Eulera: algorytm Hierholzera dla grafu nieskierowanego.
// Wejście: n i m, a potem m krawędzi u v.
// Wyjście: m + 1 kolejnych wierzchołków cyklu albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;
  TEdge = record
    U, V: Integer;
  end;
  TEdges = array of TEdge;

// Zwraca pustą tablicę, gdy cyklu nie ma.
function FindEulerCycle(N: Integer; const Edges: TEdges): TIntegers;
var
  Incident: array of TIntegers;
  Used: array of Boolean;
  ReadCounts, Stack, Cycle: TIntegers;
  Top, CycleSize, EdgeIndex, U: Integer;
  Edge: TEdge;
begin
  Result := nil;
  if Length(Edges) = 0 then
    Exit;
  SetLength(Incident, N);
  for EdgeIndex := 0 to High(Edges) do
  begin
    Edge := Edges[EdgeIndex];
    Insert(EdgeIndex, Incident[Edge.U], Length(Incident[Edge.U]));
    Insert(EdgeIndex, Incident[Edge.V], Length(Incident[Edge.V]));
  end;
  for U := 0 to N - 1 do
    if Odd(Length(Incident[U])) then
      Exit;

  // Każdą listę czytamy od miejsca, w którym poprzednio skończyliśmy.
  SetLength(ReadCounts, N);
  SetLength(Used, Length(Edges));
  SetLength(Stack, Length(Edges) + 1);
  SetLength(Cycle, Length(Edges) + 1);
  CycleSize := 0;
  Top := 0;
  Stack[Top] := Edges[0].U;
  while Top >= 0 do
  begin
    U := Stack[Top];
    if ReadCounts[U] = Length(Incident[U]) then
    begin
      Cycle[CycleSize] := U;
      Inc(CycleSize);
      Dec(Top);
      Continue;
    end;
    EdgeIndex := Incident[U][ReadCounts[U]];
    Inc(ReadCounts[U]);
    // Tą krawędzią mogliśmy już przejść z jej drugiego końca.
    if not Used[EdgeIndex] then
    begin
      Used[EdgeIndex] := True;
      Edge := Edges[EdgeIndex];
      Inc(Top);
      if Edge.U = U then
        Stack[Top] := Edge.V
      else
        Stack[Top] := Edge.U;
    end;
  end;
  // Krótszy wynik oznacza krawędzie w innej składowej.
  if CycleSize = Length(Cycle) then
    Result := Cycle;
end;

var
  Edges: TEdges;
  Cycle: TIntegers;
  N, M, I: Integer;
begin
  Read(N, M);
  SetLength(Edges, M);
  for I := 0 to M - 1 do
    Read(Edges[I].U, Edges[I].V);

  Cycle := FindEulerCycle(N, Edges);

  if Cycle = nil then
    WriteLn('BRAK')
  else
  begin
    for I := 0 to M - 1 do
      Write(Cycle[I], ' ');
    WriteLn(Cycle[M]);
  end;
end.
