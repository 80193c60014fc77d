// Wykrywanie cyklu: znajduje jeden cykl za pomocą przeszukiwania w głąb.
// Wejście: n, m, rodzaj (0: nieskierowany, 1: skierowany) i m krawędzi u v.
// Wyjście: NIE albo TAK i w drugim wierszu kolejne wierzchołki cyklu.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  // Oba wpisy krawędzi nieskierowanej mają ten sam numer.
  TEdge = record
    Target, Id: Integer;
  end;
  TGraph = array of array of TEdge;
  TVertices = array of Integer;
  TState = (Unvisited, Active, Finished);

// Pusty wynik oznacza graf bez cykli.
function FindCycle(const Graph: TGraph): TVertices;
var
  States: array of TState;
  Depths: array of Integer; // Indeksy aktywnych wierzchołków w Path.
  Path, Cycle: TVertices;
  Root: Integer;

  // Po znalezieniu cyklu zapisuje go w Cycle i zwraca True.
  function VisitVertex(U, EntryEdgeId, Depth: Integer): Boolean;
  var
    Edge: TEdge;
    V: Integer;
  begin
    States[U] := Active;
    Depths[U] := Depth;
    Path[Depth] := U;
    for Edge in Graph[U] do
    begin
      // Powrót tą samą krawędzią nie jest cyklem.
      if Edge.Id = EntryEdgeId then
        Continue;
      V := Edge.Target;
      if States[V] = Active then
      begin
        Cycle := Copy(Path, Depths[V], Depth - Depths[V] + 1);
        Exit(True);
      end;
      if (States[V] = Unvisited) and VisitVertex(V, Edge.Id, Depth + 1) then
        Exit(True);
    end;
    States[U] := Finished;
    Result := False;
  end;

begin
  // SetLength zeruje tablicę, czyli ustawia wszędzie stan Unvisited.
  SetLength(States, Length(Graph));
  SetLength(Depths, Length(Graph));
  SetLength(Path, Length(Graph));
  Cycle := nil;
  for Root := 0 to High(Graph) do
    if (States[Root] = Unvisited) and VisitVertex(Root, None, 0) then
      Break;
  Result := Cycle;
end;

procedure AddEdge(var Graph: TGraph; U, V, Id: Integer);
var
  Edge: TEdge;
begin
  Edge.Target := V;
  Edge.Id := Id;
  Insert(Edge, Graph[U], Length(Graph[U]));
end;

var
  Graph: TGraph;
  Cycle: TVertices;
  N, M, DirectedFlag, I, U, V: Integer;
begin
  Read(N, M, DirectedFlag);
  SetLength(Graph, N);
  for I := 0 to M - 1 do
  begin
    Read(U, V);
    AddEdge(Graph, U, V, I);
    if DirectedFlag = 0 then
      AddEdge(Graph, V, U, I);
  end;

  Cycle := FindCycle(Graph);

  if Length(Cycle) = 0 then
    WriteLn('NIE')
  else
  begin
    WriteLn('TAK');
    Write(Cycle[0]);
    for I := 1 to High(Cycle) do
      Write(' ', Cycle[I]);
    WriteLn;
  end;
end.
