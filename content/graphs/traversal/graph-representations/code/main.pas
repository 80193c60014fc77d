// Reprezentacje grafu: zamienia listę krawędzi na macierz i listy sąsiedztwa.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: n wierszy macierzy, a pod nimi n list w postaci „u: sąsiedzi”.
program Main;

{$mode objfpc}{$H+}

type
  TEdge = record
    U, V: Integer;
  end;
  TAdjacencyMatrix = array of array of Integer;
  TAdjacencyLists = array of array of Integer;

// Komórka [U, V] to liczba krawędzi z U do V.
function BuildAdjacencyMatrix(N: Integer; const Edges: array of TEdge;
  IsDirected: Boolean): TAdjacencyMatrix;
var
  Edge: TEdge;
begin
  Result := nil;
  // SetLength wypełnia nowe komórki zerami.
  SetLength(Result, N, N);
  for Edge in Edges do
  begin
    Inc(Result[Edge.U, Edge.V]);
    if not IsDirected then
      Inc(Result[Edge.V, Edge.U]);
  end;
end;

// Pętla nieskierowana trafia na listę dwa razy, więc długość listy to stopień.
function BuildAdjacencyLists(N: Integer; const Edges: array of TEdge;
  IsDirected: Boolean): TAdjacencyLists;
var
  Edge: TEdge;
begin
  Result := nil;
  SetLength(Result, N);
  for Edge in Edges do
  begin
    Insert(Edge.V, Result[Edge.U], Length(Result[Edge.U]));
    if not IsDirected then
      Insert(Edge.U, Result[Edge.V], Length(Result[Edge.V]));
  end;
end;

var
  Edges: array of TEdge;
  Matrix: TAdjacencyMatrix;
  Lists: TAdjacencyLists;
  N, M, DirectedFlag, I, U, V: Integer;
begin
  Read(N, M, DirectedFlag);
  SetLength(Edges, M);
  for I := 0 to M - 1 do
    Read(Edges[I].U, Edges[I].V);

  Matrix := BuildAdjacencyMatrix(N, Edges, DirectedFlag = 1);
  Lists := BuildAdjacencyLists(N, Edges, DirectedFlag = 1);

  for U := 0 to N - 1 do
  begin
    for V := 0 to N - 2 do
      Write(Matrix[U, V], ' ');
    WriteLn(Matrix[U, N - 1]);
  end;
  for U := 0 to N - 1 do
  begin
    Write(U, ':');
    for V in Lists[U] do
      Write(' ', V);
    WriteLn;
  end;
end.
