// B+ drzewo: zbiór liczb całkowitych trzymanych w połączonych liściach.
// Wejście: q, a potem q poleceń + x, - x, ? x albo P a b.
// Wyjście: TAK lub NIE dla ?, klucze z [a, b] dla P, na końcu poziomy drzewa.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  // Węzeł inny niż korzeń ma od Order do 2 * Order kluczy.
  Order = 2;

type
  TKeys = array of Int64;
  TNode = class
    Keys: TKeys;
    Children: array of TNode;
    NextLeaf: TNode;
  end;
  TBPlusTree = record
    Root: TNode;
  end;

function CreateTree: TBPlusTree;
begin
  Result.Root := TNode.Create;
end;

function IsLeaf(Node: TNode): Boolean;
begin
  Result := Length(Node.Children) = 0;
end;

function IsOverfull(Node: TNode): Boolean;
begin
  Result := Length(Node.Keys) > 2 * Order;
end;

// Sprawdza, czy węzeł zawiera Key. Index to liczba mniejszych kluczy.
function FindKey(Node: TNode; Key: Int64; out Index: Integer): Boolean;
var
  Left, Right, Middle: Integer;
begin
  Left := 0;
  Right := Length(Node.Keys);
  while Left < Right do
  begin
    Middle := (Left + Right) div 2;
    if Node.Keys[Middle] < Key then
      Left := Middle + 1
    else
      Right := Middle;
  end;
  Index := Left;
  Result := (Index < Length(Node.Keys)) and (Node.Keys[Index] = Key);
end;

// Klucz równy separatorowi leży na prawo od niego.
function FindChildIndex(Node: TNode; Key: Int64): Integer;
begin
  if FindKey(Node, Key, Result) then
    Inc(Result);
end;

function FindLeaf(const Tree: TBPlusTree; Key: Int64): TNode;
begin
  Result := Tree.Root;
  while not IsLeaf(Result) do
    Result := Result.Children[FindChildIndex(Result, Key)];
end;

procedure SplitChild(Parent: TNode; Index: Integer);
var
  Child, Right: TNode;
  Middle: Integer;
begin
  Child := Parent.Children[Index];
  Middle := Length(Child.Keys) div 2;
  Right := TNode.Create;
  Insert(Child.Keys[Middle], Parent.Keys, Index);
  Insert(Right, Parent.Children, Index + 1);
  Right.Keys := Copy(Child.Keys, Middle, Length(Child.Keys) - Middle);
  SetLength(Child.Keys, Middle);
  if IsLeaf(Child) then
  begin
    Right.NextLeaf := Child.NextLeaf;
    Child.NextLeaf := Right;
  end
  else
  begin
    // Tylko liść zachowuje klucz, który trafił do rodzica.
    Delete(Right.Keys, 0, 1);
    Right.Children := Copy(Child.Children, Middle + 1, Length(Right.Keys) + 1);
    SetLength(Child.Children, Middle + 1);
  end;
end;

// Scala dzieci Index i Index + 1.
procedure MergeChildren(Parent: TNode; Index: Integer);
var
  Left, Right: TNode;
begin
  Left := Parent.Children[Index];
  Right := Parent.Children[Index + 1];
  if not IsLeaf(Left) then
    Insert(Parent.Keys[Index], Left.Keys, Length(Left.Keys));
  Insert(Right.Keys, Left.Keys, Length(Left.Keys));
  Insert(Right.Children, Left.Children, Length(Left.Children));
  Left.NextLeaf := Right.NextLeaf;
  Delete(Parent.Keys, Index, 1);
  Delete(Parent.Children, Index + 1, 1);
  Right.Free;
end;

procedure InsertIntoSubtree(Node: TNode; Key: Int64);
var
  Index: Integer;
begin
  if not IsLeaf(Node) then
  begin
    Index := FindChildIndex(Node, Key);
    InsertIntoSubtree(Node.Children[Index], Key);
    if IsOverfull(Node.Children[Index]) then
      SplitChild(Node, Index);
  end
  else if not FindKey(Node, Key, Index) then
    Insert(Key, Node.Keys, Index);
end;

procedure RemoveFromSubtree(Node: TNode; Key: Int64);
var
  Index, LeftIndex: Integer;
begin
  if not IsLeaf(Node) then
  begin
    Index := FindChildIndex(Node, Key);
    RemoveFromSubtree(Node.Children[Index], Key);
    if Length(Node.Children[Index].Keys) < Order then
    begin
      // Scalenie i ponowny podział wyrównują węzeł z bratem.
      LeftIndex := Max(Index - 1, 0);
      MergeChildren(Node, LeftIndex);
      if IsOverfull(Node.Children[LeftIndex]) then
        SplitChild(Node, LeftIndex);
    end;
  end
  else if FindKey(Node, Key, Index) then
    Delete(Node.Keys, Index, 1);
end;

function ContainsKey(const Tree: TBPlusTree; Key: Int64): Boolean;
var
  Index: Integer;
begin
  Result := FindKey(FindLeaf(Tree, Key), Key, Index);
end;

// Zwraca rosnąco klucze od LowKey do HighKey włącznie.
function FindRange(const Tree: TBPlusTree; LowKey, HighKey: Int64): TKeys;
var
  Leaf: TNode;
  Index, Count: Integer;
begin
  Result := nil;
  Count := 0;
  Leaf := FindLeaf(Tree, LowKey);
  FindKey(Leaf, LowKey, Index);
  while Leaf <> nil do
    if Index = Length(Leaf.Keys) then
    begin
      Leaf := Leaf.NextLeaf;
      Index := 0;
    end
    else if Leaf.Keys[Index] > HighKey then
      Break
    else
    begin
      if Count = Length(Result) then
        SetLength(Result, 2 * Count + 1);
      Result[Count] := Leaf.Keys[Index];
      Inc(Count);
      Inc(Index);
    end;
  SetLength(Result, Count);
end;

procedure InsertKey(var Tree: TBPlusTree; Key: Int64);
var
  NewRoot: TNode;
begin
  InsertIntoSubtree(Tree.Root, Key);
  if IsOverfull(Tree.Root) then
  begin
    NewRoot := TNode.Create;
    NewRoot.Children := [Tree.Root];
    SplitChild(NewRoot, 0);
    Tree.Root := NewRoot;
  end;
end;

procedure RemoveKey(var Tree: TBPlusTree; Key: Int64);
var
  OldRoot: TNode;
begin
  RemoveFromSubtree(Tree.Root, Key);
  if Length(Tree.Root.Children) = 1 then
  begin
    OldRoot := Tree.Root;
    Tree.Root := OldRoot.Children[0];
    OldRoot.Free;
  end;
end;

function MeasureHeight(Node: TNode): Integer;
begin
  if IsLeaf(Node) then
    Exit(0);
  Result := 1 + MeasureHeight(Node.Children[0]);
end;

procedure FreeSubtree(Node: TNode);
var
  Child: TNode;
begin
  for Child in Node.Children do
    FreeSubtree(Child);
  Node.Free;
end;

procedure PrintKeys(const Keys: TKeys);
var
  I: Integer;
begin
  Write('[');
  for I := 0 to High(Keys) do
  begin
    if I > 0 then
      Write(' ');
    Write(Keys[I]);
  end;
  Write(']');
end;

procedure PrintLevel(Node: TNode; Depth: Integer);
var
  I: Integer;
begin
  if Depth = 0 then
    PrintKeys(Node.Keys)
  else
    for I := 0 to High(Node.Children) do
    begin
      if I > 0 then
        Write(' ');
      PrintLevel(Node.Children[I], Depth - 1);
    end;
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Tree: TBPlusTree;
  Q, I, Depth: Integer;
  Command: Char;
  Key, HighKey: Int64;
begin
  Tree := CreateTree;
  Read(Q);
  for I := 1 to Q do
  begin
    // Odczyt znaku nie pomija odstępów ani końców wierszy.
    repeat
      Read(Command);
    until (Command > ' ') or Eof;
    Read(Key);
    case Command of
      '+': InsertKey(Tree, Key);
      '-': RemoveKey(Tree, Key);
      '?': WriteLn(Answers[ContainsKey(Tree, Key)]);
      'P':
        begin
          Read(HighKey);
          PrintKeys(FindRange(Tree, Key, HighKey));
          WriteLn;
        end;
    end;
  end;
  for Depth := 0 to MeasureHeight(Tree.Root) do
  begin
    PrintLevel(Tree.Root, Depth);
    WriteLn;
  end;
  FreeSubtree(Tree.Root);
end.
