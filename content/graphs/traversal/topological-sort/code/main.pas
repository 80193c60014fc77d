// Sortowanie topologiczne algorytmem Kahna: każda krawędź ma biec naprzód.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: wierzchołki w porządku topologicznym albo BRAK, gdy jest cykl.
program Main;

{$mode objfpc}{$H+}

type
  TVertices = array of Integer;
  TGraph = array of TVertices;

// Zwraca `False`, gdy graf ma cykl. Tablica Order jest wtedy niepełna.
function TopologicalSort(const Graph: TGraph; out Order: TVertices): Boolean;
var
  InDegrees: array of Integer;
  Head, Tail, U, V: Integer;

  // Kolejką jest fragment tablicy Order od Head do Tail - 1.
  procedure EnqueueVertex(Vertex: Integer);
  begin
    Order[Tail] := Vertex;
    Inc(Tail);
  end;

begin
  SetLength(InDegrees, Length(Graph));
  for U := 0 to High(Graph) do
    for V in Graph[U] do
      Inc(InDegrees[V]);
  SetLength(Order, Length(Graph));
  Head := 0;
  Tail := 0;
  for V := 0 to High(Graph) do
    if InDegrees[V] = 0 then
      EnqueueVertex(V);
  while Head < Tail do
  begin
    U := Order[Head];
    Inc(Head);
    for V in Graph[U] do
    begin
      Dec(InDegrees[V]);
      // Zero oznacza, że wszystkie poprzedniki V są już w wyniku.
      if InDegrees[V] = 0 then
        EnqueueVertex(V);
    end;
  end;
  // Wierzchołki cyklu nigdy nie trafiają do kolejki.
  Result := Tail = Length(Graph);
end;

var
  Graph: TGraph;
  Order: TVertices;
  N, M, I, U, V: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
  end;

  if TopologicalSort(Graph, Order) then
  begin
    for I := 0 to N - 2 do
      Write(Order[I], ' ');
    WriteLn(Order[N - 1]);
  end
  else
    WriteLn('BRAK');
end.
