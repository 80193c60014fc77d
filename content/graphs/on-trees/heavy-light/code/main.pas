// Dekompozycja heavy-light: maksimum na ścieżce w drzewie ze zmianami wartości.
// Wejście: n, q, n wartości, n - 1 krawędzi i q operacji: 0 v x lub 1 u v.
// Wyjście: dla każdego zapytania największa wartość na ścieżce z u do v.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  None = -1;

type
  TIntegers = array of Integer;
  TGraph = array of TIntegers;

  // Liście zajmują drugą połowę tablicy. Dzieci węzła I to 2I oraz 2I + 1.
  TSegmentTree = record
    Size: Integer;
    Nodes: TIntegers;
  end;

  THeavyLightDecomposition = class
  private
    FParents, FDepths, FHeads, FPositions: TIntegers;
    FSegmentTree: TSegmentTree;
    function TraverseTree(const Graph: TGraph): TIntegers;
    function FindHeavyChildren(const Order: TIntegers): TIntegers;
    function GetChainMaximum(U, V: Integer): Integer;
  public
    // Korzeniem zostaje wierzchołek 0.
    constructor Create(const Graph: TGraph; const Values: TIntegers);
    procedure SetValue(V, Value: Integer);
    function GetPathMaximum(U, V: Integer): Integer;
  end;

function CreateFilledArray(Count, Value: Integer): TIntegers;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 0 to Count - 1 do
    Result[I] := Value;
end;

function CreateSegmentTree(const Leaves: TIntegers): TSegmentTree;
var
  I: Integer;
begin
  Result.Size := Length(Leaves);
  Result.Nodes := Concat(CreateFilledArray(Result.Size, 0), Leaves);
  for I := Result.Size - 1 downto 1 do
    Result.Nodes[I] := Max(Result.Nodes[2 * I], Result.Nodes[2 * I + 1]);
end;

procedure SetLeaf(var Tree: TSegmentTree; Position, Value: Integer);
var
  I: Integer;
begin
  I := Tree.Size + Position;
  Tree.Nodes[I] := Value;
  while I > 1 do
  begin
    I := I div 2;
    Tree.Nodes[I] := Max(Tree.Nodes[2 * I], Tree.Nodes[2 * I + 1]);
  end;
end;

// Oba końce należą do przedziału.
function GetMaximum(const Tree: TSegmentTree; First, Last: Integer): Integer;
var
  Left, Right: Integer;
begin
  Result := Low(Integer);
  Left := Tree.Size + First;
  Right := Tree.Size + Last;
  while Left <= Right do
  begin
    Result := Max(Result, Max(Tree.Nodes[Left], Tree.Nodes[Right]));
    // Skrajne węzły są policzone, pozostałe zastępujemy rodzicami.
    Left := (Left + 1) div 2;
    Right := (Right - 1) div 2;
  end;
end;

constructor THeavyLightDecomposition.Create(const Graph: TGraph;
  const Values: TIntegers);
var
  Order, HeavyChildren, Leaves: TIntegers;
  N, Position, Head, V: Integer;
begin
  N := Length(Graph);
  FParents := CreateFilledArray(N, None);
  FDepths := CreateFilledArray(N, 0);
  FHeads := CreateFilledArray(N, None);
  FPositions := CreateFilledArray(N, 0);
  Order := TraverseTree(Graph);
  HeavyChildren := FindHeavyChildren(Order);
  Leaves := CreateFilledArray(N, 0);
  Position := 0;
  for Head in Order do
    // Wierzchołek spoza dotychczasowych łańcuchów zaczyna nowy.
    if FHeads[Head] = None then
    begin
      V := Head;
      while V <> None do
      begin
        FHeads[V] := Head;
        FPositions[V] := Position;
        Leaves[Position] := Values[V];
        Inc(Position);
        V := HeavyChildren[V];
      end;
    end;
  FSegmentTree := CreateSegmentTree(Leaves);
end;

// Wyznacza rodziców i głębokości. Zwraca kolejność odwiedzin wszerz.
function THeavyLightDecomposition.TraverseTree(const Graph: TGraph): TIntegers;
var
  VisitedCount, I, U, V: Integer;
begin
  Result := CreateFilledArray(Length(Graph), 0);
  VisitedCount := 1;
  for I := 0 to High(Graph) do
  begin
    U := Result[I];
    for V in Graph[U] do
      if V <> FParents[U] then
      begin
        FParents[V] := U;
        FDepths[V] := FDepths[U] + 1;
        Result[VisitedCount] := V;
        Inc(VisitedCount);
      end;
  end;
end;

function THeavyLightDecomposition.FindHeavyChildren(
  const Order: TIntegers): TIntegers;
var
  Sizes: TIntegers;
  I, V, Parent: Integer;
begin
  Sizes := CreateFilledArray(Length(Order), 1);
  Result := CreateFilledArray(Length(Order), None);
  // Idziemy od końca, więc rozmiar poddrzewa V jest już ostateczny.
  for I := High(Order) downto 1 do
  begin
    V := Order[I];
    Parent := FParents[V];
    Inc(Sizes[Parent], Sizes[V]);
    if (Result[Parent] = None) or (Sizes[V] > Sizes[Result[Parent]]) then
      Result[Parent] := V;
  end;
end;

// Wierzchołki U i V muszą należeć do jednego łańcucha.
function THeavyLightDecomposition.GetChainMaximum(U, V: Integer): Integer;
begin
  Result := GetMaximum(FSegmentTree, Min(FPositions[U], FPositions[V]),
    Max(FPositions[U], FPositions[V]));
end;

procedure THeavyLightDecomposition.SetValue(V, Value: Integer);
begin
  SetLeaf(FSegmentTree, FPositions[V], Value);
end;

function THeavyLightDecomposition.GetPathMaximum(U, V: Integer): Integer;
var
  PreviousU: Integer;
begin
  Result := Low(Integer);
  while FHeads[U] <> FHeads[V] do
  begin
    // Głębsza z dwóch głów na pewno leży na ścieżce.
    if FDepths[FHeads[U]] < FDepths[FHeads[V]] then
    begin
      PreviousU := U;
      U := V;
      V := PreviousU;
    end;
    Result := Max(Result, GetChainMaximum(FHeads[U], U));
    U := FParents[FHeads[U]];
  end;
  Result := Max(Result, GetChainMaximum(U, V));
end;

var
  Values: TIntegers;
  Graph: TGraph;
  Tree: THeavyLightDecomposition;
  N, Q, I, U, V, Operation, Vertex, Argument: Integer;
begin
  Read(N, Q);
  SetLength(Values, N);
  for V := 0 to N - 1 do
    Read(Values[V]);
  SetLength(Graph, N);
  for I := 1 to N - 1 do
  begin
    Read(U, V);
    Insert(V, Graph[U], Length(Graph[U]));
    Insert(U, Graph[V], Length(Graph[V]));
  end;

  Tree := THeavyLightDecomposition.Create(Graph, Values);
  try
    for I := 1 to Q do
    begin
      Read(Operation, Vertex, Argument);
      if Operation = 0 then
        Tree.SetValue(Vertex, Argument)
      else
        WriteLn(Tree.GetPathMaximum(Vertex, Argument));
    end;
  finally
    Tree.Free;
  end;
end.
