// Drzewo AVL: zbiór liczb całkowitych równoważony rotacjami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  // Drzewo to wskaźnik na korzeń; puste drzewo to nil.
  TAvlTree = ^TNode;
  TNode = record
    Key: Int64;
    Height: Integer;
    Left, Right: TAvlTree;
  end;

function GetHeight(Node: TAvlTree): Integer;
begin
  if Node = nil then
    Result := -1
  else
    Result := Node^.Height;
end;

function GetBalance(Node: TAvlTree): Integer;
begin
  Result := GetHeight(Node^.Left) - GetHeight(Node^.Right);
end;

procedure UpdateHeight(Node: TAvlTree);
begin
  Node^.Height := 1 + Max(GetHeight(Node^.Left), GetHeight(Node^.Right));
end;

// Dzięki var nowy korzeń poddrzewa od razu trafia do rodzica.
procedure RotateLeft(var Node: TAvlTree);
var
  Child: TAvlTree;
begin
  Child := Node^.Right;
  Node^.Right := Child^.Left;
  Child^.Left := Node;
  UpdateHeight(Node);
  UpdateHeight(Child);
  Node := Child;
end;

procedure RotateRight(var Node: TAvlTree);
var
  Child: TAvlTree;
begin
  Child := Node^.Left;
  Node^.Left := Child^.Right;
  Child^.Right := Node;
  UpdateHeight(Node);
  UpdateHeight(Child);
  Node := Child;
end;

procedure RebalanceNode(var Node: TAvlTree);
begin
  if GetBalance(Node) > 1 then
  begin
    // Nadmiar po wewnętrznej stronie wymaga rotacji podwójnej.
    if GetBalance(Node^.Left) < 0 then
      RotateLeft(Node^.Left);
    RotateRight(Node);
  end
  else if GetBalance(Node) < -1 then
  begin
    if GetBalance(Node^.Right) > 0 then
      RotateRight(Node^.Right);
    RotateLeft(Node);
  end
  else
    UpdateHeight(Node);
end;

function ContainsKey(Node: TAvlTree; Key: Int64): Boolean;
begin
  while (Node <> nil) and (Node^.Key <> Key) do
    if Key < Node^.Key then
      Node := Node^.Left
    else
      Node := Node^.Right;
  Result := Node <> nil;
end;

procedure InsertKey(var Node: TAvlTree; Key: Int64);
begin
  if Node = nil then
  begin
    New(Node);
    Node^ := Default(TNode);
    Node^.Key := Key;
  end
  else if Key < Node^.Key then
    InsertKey(Node^.Left, Key)
  else if Key > Node^.Key then
    InsertKey(Node^.Right, Key);
  RebalanceNode(Node);
end;

procedure RemoveKey(var Node: TAvlTree; Key: Int64);
var
  Successor, Child: TAvlTree;
begin
  if Node = nil then
    Exit;
  if Key < Node^.Key then
    RemoveKey(Node^.Left, Key)
  else if Key > Node^.Key then
    RemoveKey(Node^.Right, Key)
  else if (Node^.Left <> nil) and (Node^.Right <> nil) then
  begin
    // Klucz zastępujemy następnikiem, który nie ma lewego dziecka.
    Successor := Node^.Right;
    while Successor^.Left <> nil do
      Successor := Successor^.Left;
    Node^.Key := Successor^.Key;
    RemoveKey(Node^.Right, Node^.Key);
  end
  else
  begin
    Child := Node^.Left;
    if Child = nil then
      Child := Node^.Right;
    Dispose(Node);
    Node := Child;
    Exit;
  end;
  RebalanceNode(Node);
end;

procedure FreeTree(Node: TAvlTree);
begin
  if Node = nil then
    Exit;
  FreeTree(Node^.Left);
  FreeTree(Node^.Right);
  Dispose(Node);
end;

procedure PrintPreorder(Node: TAvlTree; const Separator: string);
begin
  if Node = nil then
    Exit;
  Write(Separator, Node^.Key);
  PrintPreorder(Node^.Left, ' ');
  PrintPreorder(Node^.Right, ' ');
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Tree: TAvlTree = nil;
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
  PrintPreorder(Tree, '');
  WriteLn;
  FreeTree(Tree);
end.
