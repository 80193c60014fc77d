// Kopiec dwumianowy: kolejka priorytetowa z drzew o różnych stopniach.
// Wejście: k, q, a potem q poleceń: push, pop, top, merge, decrease, remove.
// Wyjście: klucz i numer elementu albo BRAK dla każdego pop i top.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  // Wystarcza na ponad cztery miliardy elementów.
  MaxDegree = 31;

type
  PItem = ^TItem;
  PNode = ^TNode;
  // Element zmienia węzły, ale jego adres jest ważny aż do usunięcia.
  TItem = record
    Key: Int64;
    Id: Integer;
    Node: PNode;
  end;
  TNode = record
    Item: PItem;
    Degree: Integer;
    Parent, Child, Sibling: PNode;
  end;
  // Korzenie według stopnia; pusty kopiec zawiera same wartości nil.
  TBinomialHeap = array[0..MaxDegree] of PNode;

function LinkTrees(A, B: PNode): PNode;
begin
  if B^.Item^.Key < A^.Item^.Key then
    Exit(LinkTrees(B, A));
  B^.Parent := A;
  B^.Sibling := A^.Child;
  A^.Child := B;
  Inc(A^.Degree);
  Result := A;
end;

procedure AddTree(var Heap: TBinomialHeap; Tree: PNode);
var
  Other: PNode;
begin
  // Zajęte miejsce daje przeniesienie, jak w dodawaniu dwójkowym.
  while Heap[Tree^.Degree] <> nil do
  begin
    Other := Heap[Tree^.Degree];
    Heap[Tree^.Degree] := nil;
    Tree := LinkTrees(Tree, Other);
  end;
  Heap[Tree^.Degree] := Tree;
end;

procedure AssignItem(Node: PNode; Item: PItem);
begin
  Node^.Item := Item;
  Item^.Node := Node;
end;

procedure SwapWithParent(Item: PItem);
var
  Parent: PNode;
begin
  Parent := Item^.Node^.Parent;
  AssignItem(Item^.Node, Parent^.Item);
  AssignItem(Parent, Item);
end;

function Push(var Heap: TBinomialHeap; Key: Int64; Id: Integer): PItem;
var
  Node: PNode;
begin
  New(Result);
  Result^.Key := Key;
  Result^.Id := Id;
  New(Node);
  Node^ := Default(TNode);
  AssignItem(Node, Result);
  AddTree(Heap, Node);
end;

// Przejmuje drzewa drugiego kopca i zostawia go pustym.
procedure Merge(var Heap, Other: TBinomialHeap);
var
  Source: TBinomialHeap;
  Tree: PNode;
begin
  Source := Other;
  Other := Default(TBinomialHeap);
  for Tree in Source do
    if Tree <> nil then
      AddTree(Heap, Tree);
end;

// Dla pustego kopca zwraca nil.
function GetTop(const Heap: TBinomialHeap): PItem;
var
  Root: PNode;
begin
  Result := nil;
  for Root in Heap do
    if Root <> nil then
      if (Result = nil) or (Root^.Item^.Key < Result^.Key) then
        Result := Root^.Item;
end;

// Klucz większy od obecnego niczego nie zmienia.
procedure DecreaseKey(Item: PItem; Key: Int64);
var
  Parent: PNode;
begin
  if Key >= Item^.Key then
    Exit;
  Item^.Key := Key;
  Parent := Item^.Node^.Parent;
  while (Parent <> nil) and (Key < Parent^.Item^.Key) do
  begin
    SwapWithParent(Item);
    Parent := Parent^.Parent;
  end;
end;

procedure Remove(var Heap: TBinomialHeap; Item: PItem);
var
  Root, Child: PNode;
begin
  while Item^.Node^.Parent <> nil do
    SwapWithParent(Item);
  Root := Item^.Node;
  Heap[Root^.Degree] := nil;
  while Root^.Child <> nil do
  begin
    Child := Root^.Child;
    Root^.Child := Child^.Sibling;
    Child^.Parent := nil;
    Child^.Sibling := nil;
    AddTree(Heap, Child);
  end;
  Dispose(Root);
  Dispose(Item);
end;

// Zwraca kopię usuniętego elementu.
function Pop(var Heap: TBinomialHeap): TItem;
var
  Minimum: PItem;
begin
  Minimum := GetTop(Heap);
  if Minimum = nil then
    raise Exception.Create('heap is empty');
  Result := Minimum^;
  Result.Node := nil;
  Remove(Heap, Minimum);
end;

procedure FreeHeap(var Heap: TBinomialHeap);
begin
  while GetTop(Heap) <> nil do
    Pop(Heap);
end;

procedure PrintItem(const Item: TItem);
begin
  WriteLn(Item.Key, ' ', Item.Id);
end;

var
  Heaps: array of TBinomialHeap = nil;
  Heap: ^TBinomialHeap;
  Items: array of PItem = nil;
  ItemCount: Integer = 0;
  K, Q, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(K, Q);
  SetLength(Heaps, K);
  SetLength(Items, Q);
  for I := 1 to Q do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' '], TStringSplitOptions.ExcludeEmpty);
    Heap := @Heaps[StrToInt(Tokens[1])];
    if Tokens[0] = 'push' then
    begin
      Items[ItemCount] := Push(Heap^, StrToInt64(Tokens[2]), ItemCount);
      Inc(ItemCount);
    end
    else if Tokens[0] = 'merge' then
      Merge(Heap^, Heaps[StrToInt(Tokens[2])])
    else if Tokens[0] = 'decrease' then
      DecreaseKey(Items[StrToInt(Tokens[2])], StrToInt64(Tokens[3]))
    else if Tokens[0] = 'remove' then
      Remove(Heap^, Items[StrToInt(Tokens[2])])
    else if GetTop(Heap^) = nil then
      WriteLn('BRAK')
    else if Tokens[0] = 'pop' then
      PrintItem(Pop(Heap^))
    else
      PrintItem(GetTop(Heap^)^);
  end;
  for I := 0 to K - 1 do
    FreeHeap(Heaps[I]);
end.
