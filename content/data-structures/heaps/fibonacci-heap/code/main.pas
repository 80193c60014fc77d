// Kopiec Fibonacciego: kolejka priorytetowa z tanim zmniejszaniem klucza.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer węzła albo BRAK dla każdego pop i top.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  // Drzewo stopnia 64 miałoby ponad 27 bilionów węzłów.
  MaxDegree = 63;

type
  PNode = ^TNode;
  TNode = record
    Key: Int64;
    Id, Degree: Integer;
    IsMarked: Boolean;
    Parent, Child: PNode;
    // Sąsiedzi na cyklicznej liście korzeni albo rodzeństwa.
    Previous, Next: PNode;
  end;
  // Wyzerowany rekord jest pustym kopcem.
  TFibonacciHeap = record
    Minimum: PNode;
  end;

function JoinLists(A, B: PNode): PNode;
var
  Last: PNode;
begin
  if A = nil then
    Exit(B);
  if B = nil then
    Exit(A);
  Last := B^.Previous;
  A^.Previous^.Next := B;
  B^.Previous := A^.Previous;
  Last^.Next := A;
  A^.Previous := Last;
  Result := A;
end;

// Wyjmuje węzeł z listy i zwraca jej resztę.
function UnlinkNode(Node: PNode): PNode;
begin
  if Node^.Next = Node then
    Exit(nil);
  Result := Node^.Next;
  Node^.Previous^.Next := Node^.Next;
  Node^.Next^.Previous := Node^.Previous;
  Node^.Previous := Node;
  Node^.Next := Node;
end;

function LinkTrees(A, B: PNode): PNode;
begin
  if B^.Key < A^.Key then
    Exit(LinkTrees(B, A));
  B^.Parent := A;
  A^.Child := JoinLists(A^.Child, B);
  Inc(A^.Degree);
  Result := A;
end;

// Dołącza listę korzeni, wskazaną przez najmniejszy z nich.
procedure AddRoots(var Heap: TFibonacciHeap; Root: PNode);
begin
  Heap.Minimum := JoinLists(Heap.Minimum, Root);
  if Root^.Key < Heap.Minimum^.Key then
    Heap.Minimum := Root;
end;

procedure ConsolidateRoots(var Heap: TFibonacciHeap; Roots: PNode);
type
  TTreeTable = array[0..MaxDegree] of PNode;
var
  TreesByDegree: TTreeTable;
  Tree, Other: PNode;
begin
  TreesByDegree := Default(TTreeTable);
  while Roots <> nil do
  begin
    Tree := Roots;
    Roots := UnlinkNode(Tree);
    Tree^.Parent := nil;
    Tree^.IsMarked := False;
    while TreesByDegree[Tree^.Degree] <> nil do
    begin
      Other := TreesByDegree[Tree^.Degree];
      TreesByDegree[Tree^.Degree] := nil;
      Tree := LinkTrees(Tree, Other);
    end;
    TreesByDegree[Tree^.Degree] := Tree;
  end;
  Heap.Minimum := nil;
  for Tree in TreesByDegree do
    if Tree <> nil then
      AddRoots(Heap, Tree);
end;

// Odcina węzeł oraz kolejnych zaznaczonych przodków.
procedure CutNode(var Heap: TFibonacciHeap; Node: PNode);
var
  Parent: PNode;
begin
  while Node^.Parent <> nil do
  begin
    Parent := Node^.Parent;
    Parent^.Child := UnlinkNode(Node);
    Dec(Parent^.Degree);
    Node^.Parent := nil;
    Node^.IsMarked := False;
    AddRoots(Heap, Node);
    if not Parent^.IsMarked then
    begin
      // Korzeni nie zaznaczamy.
      Parent^.IsMarked := Parent^.Parent <> nil;
      Break;
    end;
    Node := Parent;
  end;
end;

// Zwrócony wskaźnik jest ważny aż do usunięcia węzła.
function Push(var Heap: TFibonacciHeap; Key: Int64; Id: Integer): PNode;
begin
  New(Result);
  Result^ := Default(TNode);
  Result^.Key := Key;
  Result^.Id := Id;
  Result^.Previous := Result;
  Result^.Next := Result;
  AddRoots(Heap, Result);
end;

// Przejmuje korzenie drugiego kopca i zostawia go pustym.
procedure Merge(var Heap, Other: TFibonacciHeap);
begin
  if (@Other = @Heap) or (Other.Minimum = nil) then
    Exit;
  AddRoots(Heap, Other.Minimum);
  Other.Minimum := nil;
end;

// Klucz większy od obecnego niczego nie zmienia.
procedure DecreaseKey(var Heap: TFibonacciHeap; Node: PNode; Key: Int64);
begin
  if Key >= Node^.Key then
    Exit;
  Node^.Key := Key;
  if (Node^.Parent <> nil) and (Key < Node^.Parent^.Key) then
    CutNode(Heap, Node);
  if Key < Heap.Minimum^.Key then
    Heap.Minimum := Node;
end;

procedure Remove(var Heap: TFibonacciHeap; Node: PNode);
begin
  CutNode(Heap, Node);
  ConsolidateRoots(Heap, JoinLists(UnlinkNode(Node), Node^.Child));
  Dispose(Node);
end;

// Zwraca kopię usuniętego węzła, bez wskaźników.
function Pop(var Heap: TFibonacciHeap): TNode;
begin
  if Heap.Minimum = nil then
    raise Exception.Create('heap is empty');
  Result := Default(TNode);
  Result.Key := Heap.Minimum^.Key;
  Result.Id := Heap.Minimum^.Id;
  Remove(Heap, Heap.Minimum);
end;

// Drzewa bywają za wysokie na zwalnianie rekurencyjne.
procedure FreeHeap(var Heap: TFibonacciHeap);
var
  Roots, Node: PNode;
begin
  Roots := Heap.Minimum;
  while Roots <> nil do
  begin
    Node := Roots;
    Roots := JoinLists(UnlinkNode(Node), Node^.Child);
    Dispose(Node);
  end;
  Heap.Minimum := nil;
end;

procedure PrintNode(const Node: TNode);
begin
  WriteLn(Node.Key, ' ', Node.Id);
end;

var
  Heaps: array of TFibonacciHeap = nil;
  Heap: ^TFibonacciHeap;
  Nodes: array of PNode = nil;
  NodeCount: Integer = 0;
  K, Q, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(K, Q);
  SetLength(Heaps, K);
  SetLength(Nodes, Q);
  for I := 1 to Q do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
    Heap := @Heaps[StrToInt(Tokens[1])];
    if Tokens[0] = 'push' then
    begin
      Nodes[NodeCount] := Push(Heap^, StrToInt64(Tokens[2]), NodeCount);
      Inc(NodeCount);
    end
    else if Tokens[0] = 'merge' then
      Merge(Heap^, Heaps[StrToInt(Tokens[2])])
    else if Tokens[0] = 'decrease' then
      DecreaseKey(Heap^, Nodes[StrToInt(Tokens[2])], StrToInt64(Tokens[3]))
    else if Tokens[0] = 'remove' then
      Remove(Heap^, Nodes[StrToInt(Tokens[2])])
    else if Heap^.Minimum = nil then
      WriteLn('BRAK')
    else if Tokens[0] = 'pop' then
      PrintNode(Pop(Heap^))
    else
      PrintNode(Heap^.Minimum^);
  end;
  for I := 0 to K - 1 do
    FreeHeap(Heaps[I]);
end.
