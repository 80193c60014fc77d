// Binarne drzewo poszukiwań: uporządkowany zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń + x, - x, ? x, > x albo < x.
// Wyjście: odpowiedź na każde pytanie, na końcu klucze w preorder.
program Main;

{$mode objfpc}{$H+}

type
  PNode = ^TNode;
  PLink = ^PNode;
  TNode = record
    Key: Int64;
    Left, Right: PNode;
  end;
  TNodes = array of PNode;
  TBinarySearchTree = record
    Root: PNode;
    Size: Integer;
  end;

// Zwraca adres wskaźnika, pod którym klucz jest albo powinien się znaleźć.
function FindLink(var Tree: TBinarySearchTree; Key: Int64): PLink;
var
  Node: PNode;
begin
  Result := @Tree.Root;
  Node := Tree.Root;
  while (Node <> nil) and (Node^.Key <> Key) do
  begin
    if Key < Node^.Key then
      Result := @Node^.Left
    else
      Result := @Node^.Right;
    Node := Result^;
  end;
end;

function ContainsKey(var Tree: TBinarySearchTree; Key: Int64): Boolean;
begin
  Result := FindLink(Tree, Key)^ <> nil;
end;

procedure InsertKey(var Tree: TBinarySearchTree; Key: Int64);
var
  Link: PLink;
  Node: PNode;
begin
  Link := FindLink(Tree, Key);
  if Link^ <> nil then
    Exit;
  New(Node);
  Node^ := Default(TNode);
  Node^.Key := Key;
  Link^ := Node;
  Inc(Tree.Size);
end;

procedure RemoveKey(var Tree: TBinarySearchTree; Key: Int64);
var
  Link: PLink;
  Node: PNode;
begin
  Link := FindLink(Tree, Key);
  Node := Link^;
  if Node = nil then
    Exit;
  if (Node^.Left <> nil) and (Node^.Right <> nil) then
  begin
    // Wytniemy węzeł następnika, bo ten nie ma lewego dziecka.
    Link := @Node^.Right;
    while Link^^.Left <> nil do
      Link := @Link^^.Left;
    Node^.Key := Link^^.Key;
    Node := Link^;
  end;
  if Node^.Left <> nil then
    Link^ := Node^.Left
  else
    Link^ := Node^.Right;
  Dispose(Node);
  Dec(Tree.Size);
end;

// Zwraca nil, gdy nie ma większego klucza.
function FindSuccessor(const Tree: TBinarySearchTree; Key: Int64): PNode;
var
  Node: PNode;
begin
  Result := nil;
  Node := Tree.Root;
  while Node <> nil do
    if Node^.Key > Key then
    begin
      Result := Node;
      Node := Node^.Left;
    end
    else
      Node := Node^.Right;
end;

// Zwraca nil, gdy nie ma mniejszego klucza.
function FindPredecessor(const Tree: TBinarySearchTree; Key: Int64): PNode;
var
  Node: PNode;
begin
  Result := nil;
  Node := Tree.Root;
  while Node <> nil do
    if Node^.Key < Key then
    begin
      Result := Node;
      Node := Node^.Right;
    end
    else
      Node := Node^.Left;
end;

// Drzewo bywa ścieżką, więc zamiast rekurencji używamy stosu.
function ListPreorder(const Tree: TBinarySearchTree): TNodes;
var
  Stack: TNodes = nil;
  StackSize: Integer = 1;
  NodeCount: Integer = 0;
  Node: PNode;
begin
  Result := nil;
  SetLength(Result, Tree.Size);
  SetLength(Stack, Tree.Size + 1);
  Stack[0] := Tree.Root;
  while StackSize > 0 do
  begin
    Dec(StackSize);
    Node := Stack[StackSize];
    if Node = nil then
      Continue;
    Result[NodeCount] := Node;
    Inc(NodeCount);
    Stack[StackSize] := Node^.Right;
    Stack[StackSize + 1] := Node^.Left;
    Inc(StackSize, 2);
  end;
end;

procedure FreeTree(var Tree: TBinarySearchTree);
var
  Node: PNode;
begin
  for Node in ListPreorder(Tree) do
    Dispose(Node);
  Tree := Default(TBinarySearchTree);
end;

procedure PrintKey(Node: PNode);
begin
  if Node <> nil then
    WriteLn(Node^.Key)
  else
    WriteLn('BRAK');
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Tree: TBinarySearchTree = (Root: nil; Size: 0);
  Q, I: Integer;
  Command: Char;
  Key: Int64;
  Node: PNode;
  Separator: string = '';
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
      '>': PrintKey(FindSuccessor(Tree, Key));
      '<': PrintKey(FindPredecessor(Tree, Key));
    end;
  end;
  for Node in ListPreorder(Tree) do
  begin
    Write(Separator, Node^.Key);
    Separator := ' ';
  end;
  WriteLn;
  FreeTree(Tree);
end.
