// Drzewo splay: zbiór, który każdy użyty klucz wynosi do korzenia.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
program Main;

{$mode objfpc}{$H+}

type
  TNode = class
    Key: Int64;
    Parent, Left, Right: TNode;
  end;
  TSplayTree = record
    Root: TNode;
  end;

function CreateNode(Key: Int64; Parent: TNode): TNode;
begin
  Result := TNode.Create;
  Result.Key := Key;
  Result.Parent := Parent;
end;

function IsLeftChild(Node: TNode): Boolean;
begin
  Result := Node = Node.Parent.Left;
end;

procedure ReplaceNode(var Tree: TSplayTree; Node, Replacement: TNode);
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

procedure RotateUp(var Tree: TSplayTree; Node: TNode);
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

procedure SplayNode(var Tree: TSplayTree; Node: TNode);
begin
  while Node <> Tree.Root do
  begin
    if Node.Parent <> Tree.Root then
    begin
      // Zig-zig zaczyna od rodzica: to skraca ścieżkę o połowę.
      if IsLeftChild(Node) = IsLeftChild(Node.Parent) then
        RotateUp(Tree, Node.Parent)
      else
        RotateUp(Tree, Node);
    end;
    RotateUp(Tree, Node);
  end;
end;

// Dla pustego drzewa zwraca nil.
function FindLastVisited(const Tree: TSplayTree; Key: Int64): TNode;
var
  Node: TNode;
begin
  Result := nil;
  Node := Tree.Root;
  while Node <> nil do
  begin
    Result := Node;
    if Key < Node.Key then
      Node := Node.Left
    else if Key > Node.Key then
      Node := Node.Right
    else
      Break;
  end;
end;

// Przebudowuje drzewo także wtedy, gdy klucza nie ma.
function ContainsKey(var Tree: TSplayTree; Key: Int64): Boolean;
begin
  if Tree.Root = nil then
    Exit(False);
  SplayNode(Tree, FindLastVisited(Tree, Key));
  Result := Tree.Root.Key = Key;
end;

procedure InsertKey(var Tree: TSplayTree; Key: Int64);
var
  Node: TNode;
begin
  Node := FindLastVisited(Tree, Key);
  if Node = nil then
    Tree.Root := CreateNode(Key, nil)
  else if Key < Node.Key then
  begin
    Node.Left := CreateNode(Key, Node);
    SplayNode(Tree, Node.Left);
  end
  else if Key > Node.Key then
  begin
    Node.Right := CreateNode(Key, Node);
    SplayNode(Tree, Node.Right);
  end
  else
    SplayNode(Tree, Node);
end;

procedure RemoveKey(var Tree: TSplayTree; Key: Int64);
var
  Node: TNode;
begin
  if not ContainsKey(Tree, Key) then
    Exit;
  // Wyszukiwanie wyniosło usuwany klucz do korzenia.
  Node := Tree.Root;
  if Node.Left = nil then
    ReplaceNode(Tree, Node, Node.Right)
  else
  begin
    ReplaceNode(Tree, Node, Node.Left);
    // Szukanie usuniętego klucza kończy się w maksimum lewego drzewa.
    SplayNode(Tree, FindLastVisited(Tree, Key));
    Tree.Root.Right := Node.Right;
    if Node.Right <> nil then
      Node.Right.Parent := Tree.Root;
  end;
  Node.Free;
end;

// Bez rekurencji, bo drzewo może być bardzo długą ścieżką.
procedure FreeTree(var Tree: TSplayTree);
begin
  while Tree.Root <> nil do
    RemoveKey(Tree, Tree.Root.Key);
end;

// Za ostatnim węzłem zwraca nil.
function FindNextInPreorder(Node: TNode): TNode;
var
  Child: TNode = nil;
begin
  if Node.Left <> nil then
    Exit(Node.Left);
  // Cofamy się do węzła z nieodwiedzonym prawym poddrzewem.
  while Node <> nil do
  begin
    if (Node.Right <> nil) and (Node.Right <> Child) then
      Exit(Node.Right);
    Child := Node;
    Node := Node.Parent;
  end;
  Result := nil;
end;

procedure PrintPreorder(const Tree: TSplayTree);
var
  Node: TNode;
begin
  Node := Tree.Root;
  while Node <> nil do
  begin
    if Node <> Tree.Root then
      Write(' ');
    Write(Node.Key);
    Node := FindNextInPreorder(Node);
  end;
  WriteLn;
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Tree: TSplayTree = (Root: nil);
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
  PrintPreorder(Tree);
  FreeTree(Tree);
end.
