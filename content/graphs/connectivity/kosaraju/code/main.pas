// Algorytm Kosaraju: wyznacza silnie spójne składowe dwoma przeszukiwaniami.
// Wejście: n i m, a potem m krawędzi skierowanych u v.
// Wyjście: liczba składowych, a pod nią numer składowej każdego wierzchołka.
program Main;

{$mode objfpc}{$H+}

const
  Unassigned = -1;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

function ComputeExitOrder(const Graph: TGraph): TIntegers;
var
  Visited: array of Boolean;
  Order: TIntegers;
  ExitCount, Root: Integer;

  procedure VisitVertex(U: Integer);
  var
    V: Integer;
  begin
    Visited[U] := True;
    for V in Graph[U] do
      if not Visited[V] then
        VisitVertex(V);
    Order[ExitCount] := U;
    Inc(ExitCount);
  end;

begin
  SetLength(Visited, Length(Graph));
  SetLength(Order, Length(Graph));
  ExitCount := 0;
  for Root := 0 to High(Graph) do
    if not Visited[Root] then
      VisitVertex(Root);
  Result := Order;
end;

function TransposeGraph(const Graph: TGraph): TGraph;
var
  U, V: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Graph));
  for U := 0 to High(Graph) do
    for V in Graph[U] do
      Insert(U, Result[V], Length(Result[V]));
end;

// Zwraca liczbę składowych, a w Components numeruje je topologicznie.
function FindSccKosaraju(const Graph: TGraph;
  out Components: TIntegers): Integer;
var
  Transposed: TGraph;
  Order: TIntegers;
  I: Integer;

  procedure AssignComponent(U, ComponentLabel: Integer);
  var
    V: Integer;
  begin
    Components[U] := ComponentLabel;
    for V in Transposed[U] do
      if Components[V] = Unassigned then
        AssignComponent(V, ComponentLabel);
  end;

begin
  Order := ComputeExitOrder(Graph);
  Transposed := TransposeGraph(Graph);
  SetLength(Components, Length(Graph));
  for I := 0 to High(Components) do
    Components[I] := Unassigned;
  // Przy tej kolejności startów odwrócona krawędź może wyprowadzić
  // ze składowej tylko do takiej, która ma już numer.
  Result := 0;
  for I := High(Order) downto 0 do
    if Components[Order[I]] = Unassigned then
    begin
      AssignComponent(Order[I], Result);
      Inc(Result);
    end;
end;

var
  Graph: TGraph;
  Components: TIntegers;
  N, M, I, U, V, Count: Integer;
begin
  Read(N, M);
  SetLength(Graph, N);
  for I := 1 to M do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
  end;

  Count := FindSccKosaraju(Graph, Components);

  WriteLn(Count);
  for V := 0 to N - 1 do
  begin
    if V > 0 then
      Write(' ');
    Write(Components[V]);
  end;
  WriteLn;
end.
