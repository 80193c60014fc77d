// Tablica haszująca z łańcuchami: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
program Main;

{$mode objfpc}{$H+}

const
  InitialBucketCount = 5;

type
  PNode = ^TNode;
  PLink = ^PNode;
  TNode = record
    Key: Int64;
    Next: PNode;
  end;
  TBuckets = array of PNode;
  TChainedHashSet = record
    Buckets: TBuckets;
    Size: Integer;
  end;

function CreateSet: TChainedHashSet;
begin
  Result := Default(TChainedHashSet);
  SetLength(Result.Buckets, InitialBucketCount);
end;

function IsPrime(Number: Integer): Boolean;
var
  Divisor: Integer;
begin
  for Divisor := 2 to Trunc(Sqrt(Number)) do
    if Number mod Divisor = 0 then
      Exit(False);
  Result := Number >= 2;
end;

function HashKey(const Keys: TChainedHashSet; Key: Int64): Integer;
begin
  // Reszta z dzielenia ujemnego klucza bywa ujemna.
  Result := Key mod Length(Keys.Buckets);
  if Result < 0 then
    Inc(Result, Length(Keys.Buckets));
end;

procedure LinkNode(var Keys: TChainedHashSet; Node: PNode);
var
  Index: Integer;
begin
  Index := HashKey(Keys, Node^.Key);
  Node^.Next := Keys.Buckets[Index];
  Keys.Buckets[Index] := Node;
end;

procedure GrowTable(var Keys: TChainedHashSet);
var
  OldBuckets: TBuckets;
  BucketCount, I: Integer;
  Node: PNode;
begin
  OldBuckets := Keys.Buckets;
  BucketCount := 2 * Length(OldBuckets) + 1;
  while not IsPrime(BucketCount) do
    Inc(BucketCount);
  // Bez tego przypisania SetLength skopiowałoby stare głowy łańcuchów.
  Keys.Buckets := nil;
  SetLength(Keys.Buckets, BucketCount);
  for I := 0 to High(OldBuckets) do
    while OldBuckets[I] <> nil do
    begin
      Node := OldBuckets[I];
      OldBuckets[I] := Node^.Next;
      LinkNode(Keys, Node);
    end;
end;

// Zwraca adres wskaźnika na węzeł z kluczem albo wskaźnika nil, który kończy
// łańcuch. Dzięki temu głowę usuwa się tak samo jak każdy inny węzeł.
function FindLink(const Keys: TChainedHashSet; Key: Int64): PLink;
begin
  Result := @Keys.Buckets[HashKey(Keys, Key)];
  while (Result^ <> nil) and (Result^^.Key <> Key) do
    Result := @Result^^.Next;
end;

function ContainsKey(const Keys: TChainedHashSet; Key: Int64): Boolean;
begin
  Result := FindLink(Keys, Key)^ <> nil;
end;

procedure InsertKey(var Keys: TChainedHashSet; Key: Int64);
var
  Node: PNode;
begin
  if ContainsKey(Keys, Key) then
    Exit;
  New(Node);
  Node^.Key := Key;
  LinkNode(Keys, Node);
  Inc(Keys.Size);
  if Keys.Size > Length(Keys.Buckets) then
    GrowTable(Keys);
end;

procedure RemoveKey(var Keys: TChainedHashSet; Key: Int64);
var
  Link: PLink;
  Node: PNode;
begin
  Link := FindLink(Keys, Key);
  Node := Link^;
  if Node = nil then
    Exit;
  Link^ := Node^.Next;
  Dispose(Node);
  Dec(Keys.Size);
end;

procedure ClearSet(var Keys: TChainedHashSet);
var
  I: Integer;
begin
  for I := 0 to High(Keys.Buckets) do
    while Keys.Buckets[I] <> nil do
      RemoveKey(Keys, Keys.Buckets[I]^.Key);
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Keys: TChainedHashSet;
  Q, I: Integer;
  Command: Char;
  Key: Int64;
begin
  Keys := CreateSet;
  Read(Q);
  for I := 1 to Q do
  begin
    // Pomijamy odstępy i końce wierszy przed znakiem polecenia.
    repeat
      Read(Command);
    until (Command > ' ') or Eof;
    Read(Key);
    case Command of
      '+': InsertKey(Keys, Key);
      '-': RemoveKey(Keys, Key);
      '?': WriteLn(Answers[ContainsKey(Keys, Key)]);
    end;
  end;
  ClearSet(Keys);
end.
