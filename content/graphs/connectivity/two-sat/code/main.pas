// Problem 2-SAT: wartości zmiennych z silnie spójnych składowych grafu.
// Wejście: n i m, a potem m klauzul a b (liczba ujemna oznacza negację).
// Wyjście: NIE albo TAK, a pod nim wartości zmiennych (0 lub 1).
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TClause = record
    A, B: Integer;
  end;
  TIntegers = array of Integer;
  TBooleans = array of Boolean;
  TGraph = array of TIntegers;

// Literały 1, -1, 2, -2 mają numery 0, 1, 2, 3: negacją V jest V xor 1.
function GetVertex(Literal: Integer): Integer;
begin
  Result := 2 * (Abs(Literal) - 1) + Ord(Literal < 0);
end;

procedure AddEdge(var Graph: TGraph; U, V: Integer);
begin
  Insert(V, Graph[U], Length(Graph[U]));
end;

// Algorytm Kosaraju: numeruje składowe w porządku topologicznym.
function FindComponents(const Graph: TGraph): TIntegers;
var
  Visited: TBooleans;
  Order, Components: TIntegers;
  OrderSize, ComponentCount, I: Integer;

  procedure VisitVertex(U: Integer);
  var
    V: Integer;
  begin
    Visited[U] := True;
    for V in Graph[U] do
      if not Visited[V] then
        VisitVertex(V);
    Order[OrderSize] := U;
    Inc(OrderSize);
  end;

  procedure AssignComponent(U, Component: Integer);
  var
    V: Integer;
  begin
    Components[U] := Component;
    // Graf odwrócony: poprzedniki U to negacje sąsiadów negacji U.
    for V in Graph[U xor 1] do
      if Components[V xor 1] = None then
        AssignComponent(V xor 1, Component);
  end;

begin
  SetLength(Visited, Length(Graph));
  SetLength(Order, Length(Graph));
  SetLength(Components, Length(Graph));
  OrderSize := 0;
  for I := 0 to High(Graph) do
  begin
    Components[I] := None;
    if not Visited[I] then
      VisitVertex(I);
  end;
  ComponentCount := 0;
  for I := High(Order) downto 0 do
    if Components[Order[I]] = None then
    begin
      AssignComponent(Order[I], ComponentCount);
      Inc(ComponentCount);
    end;
  Result := Components;
end;

// Wypełnia Values albo zwraca False, gdy formuła jest niespełnialna.
function SolveTwoSat(N: Integer; const Clauses: array of TClause;
  out Values: TBooleans): Boolean;
var
  Graph: TGraph;
  Components: TIntegers;
  Clause: TClause;
  X, Positive, Negative: Integer;
begin
  SetLength(Graph, 2 * N);
  for Clause in Clauses do
  begin
    AddEdge(Graph, GetVertex(-Clause.A), GetVertex(Clause.B));
    AddEdge(Graph, GetVertex(-Clause.B), GetVertex(Clause.A));
  end;
  Components := FindComponents(Graph);
  SetLength(Values, N);
  for X := 1 to N do
  begin
    Positive := Components[GetVertex(X)];
    Negative := Components[GetVertex(-X)];
    if Positive = Negative then
      Exit(False);
    Values[X - 1] := Positive > Negative;
  end;
  Result := True;
end;

var
  Clauses: array of TClause;
  Values: TBooleans;
  N, M, I: Integer;
begin
  Read(N, M);
  SetLength(Clauses, M);
  for I := 0 to M - 1 do
    Read(Clauses[I].A, Clauses[I].B);

  if SolveTwoSat(N, Clauses, Values) then
  begin
    WriteLn('TAK');
    for I := 0 to N - 2 do
      Write(Ord(Values[I]), ' ');
    WriteLn(Ord(Values[N - 1]));
  end
  else
    WriteLn('NIE');
end.
