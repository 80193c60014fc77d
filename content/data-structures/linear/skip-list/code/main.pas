// Lista z przeskokami: uporządkowany zbiór liczb z losowymi skrótami.
// Wejście: q, a potem q poleceń + x, - x albo ? x.
// Wyjście: TAK lub NIE dla każdego pytania, potem poziomy od najwyższego.
program Main;

{$mode objfpc}{$H+}

const
  MaxHeight = 32;
  Multiplier = 48271;
  Modulus = 2147483647;

type
  PNode = ^TNode;

  TNode = record
    Key: Int64;
    Next: array of PNode;
  end;

  TPredecessors = array[0..MaxHeight - 1] of PNode;

  TSkipList = record
    Head: PNode;
    LevelCount: Integer;
    RandomState: Int64;
  end;

function CreateNode(Key: Int64; Height: Integer): PNode;
begin
  New(Result);
  Result^.Key := Key;
  SetLength(Result^.Next, Height);
end;

// Ziarno musi być liczbą od 1 do Modulus - 1.
function CreateSkipList(Seed: Int64): TSkipList;
begin
  // Klucza głowy nigdy nie odczytujemy.
  Result.Head := CreateNode(0, MaxHeight);
  Result.LevelCount := 0;
  Result.RandomState := Seed;
end;

procedure FreeSkipList(var List: TSkipList);
var
  Successor: PNode;
begin
  while List.Head <> nil do
  begin
    Successor := List.Head^.Next[0];
    Dispose(List.Head);
    List.Head := Successor;
  end;
end;

function GenerateBit(var List: TSkipList): Integer;
begin
  List.RandomState := List.RandomState * Multiplier mod Modulus;
  Result := List.RandomState mod 2;
end;

// Każdy następny poziom węzeł osiąga z prawdopodobieństwem 1/2.
function GenerateHeight(var List: TSkipList): Integer;
begin
  Result := 1;
  while (Result < MaxHeight) and (GenerateBit(List) = 1) do
    Inc(Result);
end;

function FindPredecessors(const List: TSkipList; Key: Int64): TPredecessors;
var
  Node: PNode;
  Level: Integer;
begin
  // Na pustych poziomach poprzednikiem pozostaje głowa.
  for Level := 0 to MaxHeight - 1 do
    Result[Level] := List.Head;
  Node := List.Head;
  for Level := List.LevelCount - 1 downto 0 do
  begin
    while (Node^.Next[Level] <> nil) and (Node^.Next[Level]^.Key < Key) do
      Node := Node^.Next[Level];
    Result[Level] := Node;
  end;
end;

function ContainsKey(const List: TSkipList; Key: Int64): Boolean;
var
  Node: PNode;
begin
  Node := FindPredecessors(List, Key)[0]^.Next[0];
  Result := (Node <> nil) and (Node^.Key = Key);
end;

procedure InsertKey(var List: TSkipList; Key: Int64);
var
  Predecessors: TPredecessors;
  Node, Successor: PNode;
  Height, Level: Integer;
begin
  Predecessors := FindPredecessors(List, Key);
  Successor := Predecessors[0]^.Next[0];
  if (Successor <> nil) and (Successor^.Key = Key) then
    Exit;
  Height := GenerateHeight(List);
  Node := CreateNode(Key, Height);
  for Level := 0 to Height - 1 do
  begin
    Node^.Next[Level] := Predecessors[Level]^.Next[Level];
    Predecessors[Level]^.Next[Level] := Node;
  end;
  if Height > List.LevelCount then
    List.LevelCount := Height;
end;

procedure RemoveKey(var List: TSkipList; Key: Int64);
var
  Predecessors: TPredecessors;
  Node: PNode;
  Level: Integer;
begin
  Predecessors := FindPredecessors(List, Key);
  Node := Predecessors[0]^.Next[0];
  if (Node = nil) or (Node^.Key <> Key) then
    Exit;
  for Level := 0 to High(Node^.Next) do
  begin
    Predecessors[Level]^.Next[Level] := Node^.Next[Level];
    if List.Head^.Next[Level] = nil then
      Dec(List.LevelCount);
  end;
  Dispose(Node);
end;

procedure PrintLevel(const List: TSkipList; Level: Integer);
var
  Node: PNode;
begin
  Node := List.Head^.Next[Level];
  while Node <> nil do
  begin
    Write(Node^.Key);
    Node := Node^.Next[Level];
    if Node <> nil then
      Write(' ');
  end;
  WriteLn;
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  List: TSkipList;
  Q, I, Level: Integer;
  Command: Char;
  Key: Int64;
begin
  List := CreateSkipList(324);
  Read(Q);
  for I := 1 to Q do
  begin
    // Przed znakiem polecenia pomijamy odstępy i końce wierszy.
    repeat
      Read(Command);
    until (Command > ' ') or Eof;
    Read(Key);
    case Command of
      '+': InsertKey(List, Key);
      '-': RemoveKey(List, Key);
      '?': WriteLn(Answers[ContainsKey(List, Key)]);
    end;
  end;
  for Level := List.LevelCount - 1 downto 0 do
    PrintLevel(List, Level);
  FreeSkipList(List);
end.
