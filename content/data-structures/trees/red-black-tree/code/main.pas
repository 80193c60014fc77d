// Drzewo czerwono-czarne: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla pytań, potem klucze w preorder (czerwone z *).
program Main;

{$mode objfpc}{$H+}

type
  TColor = (Red, Black);
  TNode = class
    Key: Int64;
    Color: TColor;
    Parent, Left, Right: TNode;
  end;
  TRedBlackTree = record
    Root: TNode;
  end;

function IsRed(Node: TNode): Boolean;
begin
  Result := (Node <> nil) and (Node.Color = Red);
end;

function IsLeftChild(Node: TNode): Boolean;
begin
  Result := Node = Node.Parent.Left;
end;

function GetChild(Node: TNode; OnLeft: Boolean): TNode;
begin
  if OnLeft then
    Result := Node.Left
  else
    Result := Node.Right;
end;

function GetSibling(Node: TNode): TNode;
begin
  Result := GetChild(Node.Parent, not IsLeftChild(Node));
end;

function FindNode(const Tree: TRedBlackTree; Key: Int64): TNode;
begin
  Result := Tree.Root;
  while (Result <> nil) and (Result.Key <> Key) do
    Result := GetChild(Result, Key < Result.Key);
end;

procedure ReplaceNode(var Tree: TRedBlackTree; Node, Replacement: TNode);
begin
  if Node.Parent = nil then
    Tree.Root := Replacement
  else if IsLeftChild(Node) then
    Node.Parent.Left := Replacement
  else
    Node.Parent.Right := Replacement;
  if Replacement <> nil then
    Replacement.Parent := Node.Parent;
end;

// Rotacja, po której węzeł zajmuje miejsce rodzica.
procedure RotateUp(var Tree: TRedBlackTree; Node: TNode);
var
  Parent: TNode;
begin
  Parent := Node.Parent;
  if IsLeftChild(Node) then
  begin
    ReplaceNode(Tree, Node, Node.Right);
    Node.Right := Parent;
  end
  else
  begin
    ReplaceNode(Tree, Node, Node.Left);
    Node.Left := Parent;
  end;
  ReplaceNode(Tree, Parent, Node);
  Parent.Parent := Node;
end;

procedure FixInsertion(var Tree: TRedBlackTree; Node: TNode);
var
  Parent, Grandparent, Uncle: TNode;
begin
  while IsRed(Node.Parent) do
  begin
    Parent := Node.Parent;
    Grandparent := Parent.Parent;
    Uncle := GetSibling(Parent);
    if IsRed(Uncle) then
    begin
      // W1: konflikt może się powtórzyć dwa poziomy wyżej.
      Parent.Color := Black;
      Uncle.Color := Black;
      Grandparent.Color := Red;
      Node := Grandparent;
    end
    else if IsLeftChild(Node) <> IsLeftChild(Parent) then
    begin
      // W2: prostujemy zygzak.
      RotateUp(Tree, Node);
      Node := Parent;
    end
    else
    begin
      // W3: czarny rodzic zajmuje miejsce dziadka.
      Parent.Color := Black;
      Grandparent.Color := Red;
      RotateUp(Tree, Parent);
    end;
  end;
  Tree.Root.Color := Black;
end;

// Uzupełnia niedobór czerni na ścieżkach przez Node.
procedure FixRemoval(var Tree: TRedBlackTree; Node: TNode);
var
  Parent, Sibling, NearChild, FarChild: TNode;
begin
  while (Node.Parent <> nil) and (Node.Color = Black) do
  begin
    Parent := Node.Parent;
    Sibling := GetSibling(Node);
    NearChild := GetChild(Sibling, IsLeftChild(Node));
    FarChild := GetChild(Sibling, not IsLeftChild(Node));
    if IsRed(Sibling) then
    begin
      // U1: nowy brat będzie czarny.
      Sibling.Color := Black;
      Parent.Color := Red;
      RotateUp(Tree, Sibling);
    end
    else if not IsRed(NearChild) and not IsRed(FarChild) then
    begin
      // U2: niedobór przechodzi na rodzica.
      Sibling.Color := Red;
      Node := Parent;
    end
    else if not IsRed(FarChild) then
    begin
      // U3: sprowadzamy układ do U4.
      NearChild.Color := Black;
      Sibling.Color := Red;
      RotateUp(Tree, NearChild);
    end
    else
    begin
      // U4: nad Node przybywa czarny węzeł.
      Sibling.Color := Parent.Color;
      Parent.Color := Black;
      FarChild.Color := Black;
      RotateUp(Tree, Sibling);
      Exit;
    end;
  end;
  Node.Color := Black;
end;

function ContainsKey(const Tree: TRedBlackTree; Key: Int64): Boolean;
begin
  Result := FindNode(Tree, Key) <> nil;
end;

procedure InsertKey(var Tree: TRedBlackTree; Key: Int64);
var
  Parent, Node, Leaf: TNode;
begin
  Parent := nil;
  Node := Tree.Root;
  while Node <> nil do
  begin
    if Key = Node.Key then
      Exit;
    Parent := Node;
    Node := GetChild(Node, Key < Node.Key);
  end;
  Leaf := TNode.Create;
  Leaf.Key := Key;
  Leaf.Color := Red;
  Leaf.Parent := Parent;
  if Parent = nil then
    Tree.Root := Leaf
  else if Key < Parent.Key then
    Parent.Left := Leaf
  else
    Parent.Right := Leaf;
  FixInsertion(Tree, Leaf);
end;

procedure RemoveKey(var Tree: TRedBlackTree; Key: Int64);
var
  Node, Successor, Child: TNode;
begin
  Node := FindNode(Tree, Key);
  if Node = nil then
    Exit;
  if (Node.Left <> nil) and (Node.Right <> nil) then
  begin
    Successor := Node.Right;
    while Successor.Left <> nil do
      Successor := Successor.Left;
    Node.Key := Successor.Key;
    Node := Successor;
  end;
  Child := GetChild(Node, Node.Left <> nil);
  if Child <> nil then
    Child.Color := Black
  else
    // Liść odcinamy po naprawie, aby mogła znaleźć jego brata.
    FixRemoval(Tree, Node);
  ReplaceNode(Tree, Node, Child);
  Node.Free;
end;

procedure FreeSubtree(Node: TNode);
begin
  if Node = nil then
    Exit;
  FreeSubtree(Node.Left);
  FreeSubtree(Node.Right);
  Node.Free;
end;

procedure PrintPreorder(Node: TNode; const Separator: string);
begin
  if Node = nil then
    Exit;
  Write(Separator, Node.Key);
  if Node.Color = Red then
    Write('*');
  PrintPreorder(Node.Left, ' ');
  PrintPreorder(Node.Right, ' ');
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Tree: TRedBlackTree = (Root: nil);
  Q, I: Integer;
  Command: Char;
  Key: Int64;
begin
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
  PrintPreorder(Tree.Root, '');
  WriteLn;
  FreeSubtree(Tree.Root);
end.
