// Trwałe drzewo przedziałowe: sumy przedziałów w dowolnej wersji tablicy.
// Wejście: n, q, n liczb i q operacji: 0 t p x (nowa wersja) lub 1 t l r.
// Wyjście: dla każdego zapytania suma przedziału [l, r) w wersji t.
program Main;

{$mode objfpc}{$H+}

const
  None = -1;

type
  TNode = record
    Total: Int64;
    // Indeksy dzieci we wspólnej tablicy węzłów.
    Left, Right: Integer;
  end;

  TPersistentSegmentTree = class
  private
    FSize, FNodeCount, FRootCount: Integer;
    FNodes: array of TNode;
    FRoots: array of Integer;
    function AppendNode(Total: Int64; Left, Right: Integer): Integer;
    function AppendRoot(Root: Integer): Integer;
    function BuildTree(const Values: array of Int64;
      NodeBegin, NodeEnd: Integer): Integer;
    function CopyPath(Node, NodeBegin, NodeEnd, Index: Integer;
      Delta: Int64): Integer;
    function SumRange(Node, NodeBegin, NodeEnd, Start, Stop: Integer): Int64;
  public
    // Niepusta tablica Values staje się wersją 0.
    constructor Create(const Values: array of Int64);
    // Zwraca numer nowej wersji.
    function AddValue(Version, Index: Integer; Delta: Int64): Integer;
    function GetSum(Version, Start, Stop: Integer): Int64;
  end;

constructor TPersistentSegmentTree.Create(const Values: array of Int64);
begin
  FSize := Length(Values);
  AppendRoot(BuildTree(Values, 0, FSize));
end;

function TPersistentSegmentTree.AddValue(Version, Index: Integer;
  Delta: Int64): Integer;
begin
  Result := AppendRoot(CopyPath(FRoots[Version], 0, FSize, Index, Delta));
end;

function TPersistentSegmentTree.GetSum(Version, Start, Stop: Integer): Int64;
begin
  Result := SumRange(FRoots[Version], 0, FSize, Start, Stop);
end;

function TPersistentSegmentTree.AppendNode(Total: Int64;
  Left, Right: Integer): Integer;
begin
  if FNodeCount = Length(FNodes) then
    SetLength(FNodes, 2 * FNodeCount + 1);
  Result := FNodeCount;
  Inc(FNodeCount);
  FNodes[Result].Total := Total;
  FNodes[Result].Left := Left;
  FNodes[Result].Right := Right;
end;

function TPersistentSegmentTree.AppendRoot(Root: Integer): Integer;
begin
  if FRootCount = Length(FRoots) then
    SetLength(FRoots, 2 * FRootCount + 1);
  Result := FRootCount;
  Inc(FRootCount);
  FRoots[Result] := Root;
end;

function TPersistentSegmentTree.BuildTree(const Values: array of Int64;
  NodeBegin, NodeEnd: Integer): Integer;
var
  Middle, Left, Right: Integer;
begin
  if NodeEnd - NodeBegin = 1 then
    Exit(AppendNode(Values[NodeBegin], None, None));
  Middle := (NodeBegin + NodeEnd) div 2;
  Left := BuildTree(Values, NodeBegin, Middle);
  Right := BuildTree(Values, Middle, NodeEnd);
  Result := AppendNode(FNodes[Left].Total + FNodes[Right].Total, Left, Right);
end;

function TPersistentSegmentTree.CopyPath(
  Node, NodeBegin, NodeEnd, Index: Integer; Delta: Int64): Integer;
var
  Middle, Left, Right: Integer;
begin
  // Dziecko spoza ścieżki pozostaje wspólne ze starą wersją.
  Left := FNodes[Node].Left;
  Right := FNodes[Node].Right;
  if NodeEnd - NodeBegin > 1 then
  begin
    Middle := (NodeBegin + NodeEnd) div 2;
    if Index < Middle then
      Left := CopyPath(Left, NodeBegin, Middle, Index, Delta)
    else
      Right := CopyPath(Right, Middle, NodeEnd, Index, Delta);
  end;
  Result := AppendNode(FNodes[Node].Total + Delta, Left, Right);
end;

// Sumuje część wspólną węzła [NodeBegin, NodeEnd) i zapytania [Start, Stop).
function TPersistentSegmentTree.SumRange(
  Node, NodeBegin, NodeEnd, Start, Stop: Integer): Int64;
var
  Middle: Integer;
begin
  if (Stop <= NodeBegin) or (NodeEnd <= Start) then
    Exit(0);
  if (Start <= NodeBegin) and (NodeEnd <= Stop) then
    Exit(FNodes[Node].Total);
  Middle := (NodeBegin + NodeEnd) div 2;
  Result := SumRange(FNodes[Node].Left, NodeBegin, Middle, Start, Stop) +
    SumRange(FNodes[Node].Right, Middle, NodeEnd, Start, Stop);
end;

var
  Tree: TPersistentSegmentTree;
  Values: array of Int64;
  N, Q, I, Operation, Version, Index, Start, Stop: Integer;
  Delta: Int64;
begin
  Read(N, Q);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);

  Tree := TPersistentSegmentTree.Create(Values);
  try
    for I := 1 to Q do
    begin
      Read(Operation, Version);
      if Operation = 0 then
      begin
        Read(Index, Delta);
        Tree.AddValue(Version, Index, Delta);
      end
      else
      begin
        Read(Start, Stop);
        WriteLn(Tree.GetSum(Version, Start, Stop));
      end;
    end;
  finally
    Tree.Free;
  end;
end.
