// Drzewiec: drzewo poszukiwań, które jest kopcem losowych priorytetów.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, na końcu klucze w preorder.
program Main;

{$mode objfpc}{$H+}

const
  Multiplier = 48271;
  Modulus = 2147483647;

type
  TNode = class
    Key, Priority: Int64;
    Left, Right: TNode;
  end;
  TTreap = record
    Root: TNode;
    RandomState: Int64;
  end;

// Ziarno musi być liczbą od 1 do Modulus - 1.
function CreateTreap(Seed: Int64): TTreap;
begin
  Result.Root := nil;
  Result.RandomState := Seed;
end;

function GeneratePriority(var Treap: TTreap): Int64;
begin
  Treap.RandomState := Treap.RandomState * Multiplier mod Modulus;
  Result := Treap.RandomState;
end;

// Do Left trafiają klucze mniejsze od Key, a do Right pozostałe.
procedure SplitTree(Node: TNode; Key: Int64; out Left, Right: TNode);
begin
  if Node = nil then
  begin
    Left := nil;
    Right := nil;
  end
  else if Node.Key < Key then
  begin
    SplitTree(Node.Right, Key, Node.Right, Right);
    Left := Node;
  end
  else
  begin
    SplitTree(Node.Left, Key, Left, Node.Left);
    Right := Node;
  end;
end;

// Każdy klucz z Left musi być mniejszy od każdego klucza z Right.
function MergeTrees(Left, Right: TNode): TNode;
begin
  if Left = nil then
    Exit(Right);
  if Right = nil then
    Exit(Left);
  if Left.Priority > Right.Priority then
  begin
    Left.Right := MergeTrees(Left.Right, Right);
    Result := Left;
  end
  else
  begin
    Right.Left := MergeTrees(Left, Right.Left);
    Result := Right;
  end;
end;

function ContainsKey(const Treap: TTreap; Key: Int64): Boolean;
var
  Node: TNode;
begin
  Node := Treap.Root;
  while (Node <> nil) and (Node.Key <> Key) do
    if Key < Node.Key then
      Node := Node.Left
    else
      Node := Node.Right;
  Result := Node <> nil;
end;

procedure InsertKey(var Treap: TTreap; Key: Int64);
var
  Left, Node, Right: TNode;
begin
  if ContainsKey(Treap, Key) then
    Exit;
  Node := TNode.Create;
  Node.Key := Key;
  Node.Priority := GeneratePriority(Treap);
  SplitTree(Treap.Root, Key, Left, Right);
  Treap.Root := MergeTrees(MergeTrees(Left, Node), Right);
end;

procedure RemoveFromSubtree(var Node: TNode; Key: Int64);
var
  Merged: TNode;
begin
  if Node = nil then
    Exit;
  if Key < Node.Key then
    RemoveFromSubtree(Node.Left, Key)
  else if Key > Node.Key then
    RemoveFromSubtree(Node.Right, Key)
  else
  begin
    Merged := MergeTrees(Node.Left, Node.Right);
    Node.Free;
    Node := Merged;
  end;
end;

procedure RemoveKey(var Treap: TTreap; Key: Int64);
begin
  RemoveFromSubtree(Treap.Root, Key);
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
  PrintPreorder(Node.Left, ' ');
  PrintPreorder(Node.Right, ' ');
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Treap: TTreap;
  Q, I: Integer;
  Command: Char;
  Key: Int64;
begin
  Treap := CreateTreap(123456789);
  Read(Q);
  for I := 1 to Q do
  begin
    // Odczyt znaku nie pomija odstępów ani końców wierszy.
    repeat
      Read(Command);
    until (Command > ' ') or Eof;
    Read(Key);
    case Command of
      '+': InsertKey(Treap, Key);
      '-': RemoveKey(Treap, Key);
      '?': WriteLn(Answers[ContainsKey(Treap, Key)]);
    end;
  end;
  PrintPreorder(Treap.Root, '');
  WriteLn;
  FreeSubtree(Treap.Root);
end.
