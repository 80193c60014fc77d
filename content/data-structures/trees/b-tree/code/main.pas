// B-drzewo: zbiór liczb całkowitych z wieloma kluczami w węźle.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu poziomy drzewa.
program Main;

{$mode objfpc}{$H+}

const
  MinDegree = 2;
  MaxKeyCount = 2 * MinDegree - 1;

type
  TNode = class
    Keys: array of Int64;
    Children: array of TNode;
  end;
  TBTree = record
    Root: TNode;
  end;

function CreateTree: TBTree;
begin
  Result.Root := TNode.Create;
end;

function IsLeaf(Node: TNode): Boolean;
begin
  Result := Length(Node.Children) = 0;
end;

function HasSpareKey(Node: TNode): Boolean;
begin
  Result := Length(Node.Keys) >= MinDegree;
end;

function HasKeyAt(Node: TNode; Index: Integer; Key: Int64): Boolean;
begin
  Result := (Index < Length(Node.Keys)) and (Node.Keys[Index] = Key);
end;

// Zwraca liczbę kluczy węzła mniejszych od Key.
function FindIndex(Node: TNode; Key: Int64): Integer;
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
  Result := Left;
end;

function FindMinimum(Node: TNode): Int64;
begin
  while not IsLeaf(Node) do
    Node := Node.Children[0];
  Result := Node.Keys[0];
end;

function FindMaximum(Node: TNode): Int64;
begin
  while not IsLeaf(Node) do
    Node := Node.Children[High(Node.Children)];
  Result := Node.Keys[High(Node.Keys)];
end;

procedure SplitChild(Parent: TNode; Index: Integer);
var
  Child, Right: TNode;
begin
  Child := Parent.Children[Index];
  Right := TNode.Create;
  Right.Keys := Copy(Child.Keys, MinDegree, MinDegree - 1);
  if not IsLeaf(Child) then
  begin
    Right.Children := Copy(Child.Children, MinDegree, MinDegree);
    SetLength(Child.Children, MinDegree);
  end;
  Insert(Child.Keys[MinDegree - 1], Parent.Keys, Index);
  Insert(Right, Parent.Children, Index + 1);
  SetLength(Child.Keys, MinDegree - 1);
end;

// Scala dzieci Index i Index + 1 z rozdzielającym je kluczem.
procedure MergeChildren(Parent: TNode; Index: Integer);
var
  Left, Right: TNode;
begin
  Left := Parent.Children[Index];
  Right := Parent.Children[Index + 1];
  Insert(Parent.Keys[Index], Left.Keys, Length(Left.Keys));
  Insert(Right.Keys, Left.Keys, Length(Left.Keys));
  Insert(Right.Children, Left.Children, Length(Left.Children));
  Delete(Parent.Keys, Index, 1);
  Delete(Parent.Children, Index + 1, 1);
  Right.Free;
end;

procedure BorrowFromLeft(Parent: TNode; Index: Integer);
var
  Child, Sibling: TNode;
begin
  Child := Parent.Children[Index];
  Sibling := Parent.Children[Index - 1];
  Insert(Parent.Keys[Index - 1], Child.Keys, 0);
  Parent.Keys[Index - 1] := Sibling.Keys[High(Sibling.Keys)];
  Delete(Sibling.Keys, High(Sibling.Keys), 1);
  if not IsLeaf(Sibling) then
  begin
    Insert(Sibling.Children[High(Sibling.Children)], Child.Children, 0);
    Delete(Sibling.Children, High(Sibling.Children), 1);
  end;
end;

procedure BorrowFromRight(Parent: TNode; Index: Integer);
var
  Child, Sibling: TNode;
begin
  Child := Parent.Children[Index];
  Sibling := Parent.Children[Index + 1];
  Insert(Parent.Keys[Index], Child.Keys, Length(Child.Keys));
  Parent.Keys[Index] := Sibling.Keys[0];
  Delete(Sibling.Keys, 0, 1);
  if not IsLeaf(Sibling) then
  begin
    Insert(Sibling.Children[0], Child.Children, Length(Child.Children));
    Delete(Sibling.Children, 0, 1);
  end;
end;

// Zapewnia dziecku zapasowy klucz i zwraca jego nowy indeks.
function FillChild(Parent: TNode; Index: Integer): Integer;
var
  HasRight: Boolean;
begin
  Result := Index;
  if HasSpareKey(Parent.Children[Index]) then
    Exit;
  HasRight := Index < Length(Parent.Keys);
  if (Index > 0) and HasSpareKey(Parent.Children[Index - 1]) then
    BorrowFromLeft(Parent, Index)
  else if HasRight and HasSpareKey(Parent.Children[Index + 1]) then
    BorrowFromRight(Parent, Index)
  else
  begin
    if not HasRight then
      Result := Index - 1;
    MergeChildren(Parent, Result);
  end;
end;

function ContainsKey(const Tree: TBTree; Key: Int64): Boolean;
var
  Node: TNode;
  Index: Integer;
begin
  Node := Tree.Root;
  Index := FindIndex(Node, Key);
  while not HasKeyAt(Node, Index, Key) do
  begin
    if IsLeaf(Node) then
      Exit(False);
    Node := Node.Children[Index];
    Index := FindIndex(Node, Key);
  end;
  Result := True;
end;

procedure InsertKey(var Tree: TBTree; Key: Int64);
var
  Node, NewRoot: TNode;
  Index: Integer;
begin
  if ContainsKey(Tree, Key) then
    Exit;
  if Length(Tree.Root.Keys) = MaxKeyCount then
  begin
    NewRoot := TNode.Create;
    NewRoot.Children := [Tree.Root];
    SplitChild(NewRoot, 0);
    Tree.Root := NewRoot;
  end;
  // Niezmiennik: Node nie jest pełny.
  Node := Tree.Root;
  while not IsLeaf(Node) do
  begin
    Index := FindIndex(Node, Key);
    if Length(Node.Children[Index].Keys) = MaxKeyCount then
    begin
      SplitChild(Node, Index);
      Index := FindIndex(Node, Key);
    end;
    Node := Node.Children[Index];
  end;
  Insert(Key, Node.Keys, FindIndex(Node, Key));
end;

procedure RemoveKey(var Tree: TBTree; Key: Int64);
var
  Node, OldRoot: TNode;
  Index: Integer;
begin
  // Niezmiennik: Node jest korzeniem albo może stracić klucz.
  Node := Tree.Root;
  while not IsLeaf(Node) do
  begin
    Index := FindIndex(Node, Key);
    if not HasKeyAt(Node, Index, Key) then
      Index := FillChild(Node, Index)
    else if HasSpareKey(Node.Children[Index]) then
    begin
      // Dalej usuwamy już klucz, który zajął miejsce szukanego.
      Key := FindMaximum(Node.Children[Index]);
      Node.Keys[Index] := Key;
    end
    else if HasSpareKey(Node.Children[Index + 1]) then
    begin
      Key := FindMinimum(Node.Children[Index + 1]);
      Node.Keys[Index] := Key;
      Inc(Index);
    end
    else
      MergeChildren(Node, Index);
    Node := Node.Children[Index];
  end;
  Index := FindIndex(Node, Key);
  if HasKeyAt(Node, Index, Key) then
    Delete(Node.Keys, Index, 1);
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

procedure PrintLevel(Node: TNode; Depth: Integer);
var
  I: Integer;
begin
  if Depth = 0 then
  begin
    Write('[');
    for I := 0 to High(Node.Keys) do
    begin
      if I > 0 then
        Write(' ');
      Write(Node.Keys[I]);
    end;
    Write(']');
    Exit;
  end;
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
  Tree: TBTree;
  Q, I, Depth: Integer;
  Command: Char;
  Key: Int64;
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
    end;
  end;
  for Depth := 0 to MeasureHeight(Tree.Root) do
  begin
    PrintLevel(Tree.Root, Depth);
    WriteLn;
  end;
  FreeSubtree(Tree.Root);
end.
