// Haszowanie kukułcze: każdy klucz leży w jednej z dwóch komórek.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
program Main;

{$mode objfpc}{$H+}

const
  InitialTableLength = 8;
  MaxLoadFactor = 0.4;
  MaxEvictions = 100;
  KeyBytes = 8;

type
  TCell = record
    IsOccupied: Boolean;
    Key: Int64;
  end;
  TCells = array of TCell;
  TCuckooHashSet = record
    // Pierwsze M komórek to tablica 0, następne M to tablica 1.
    Cells: TCells;
    M, Size: Integer;
    // Każda z dwóch funkcji ma osobną tabelę dla każdego bajtu klucza.
    ByteHashes: array[0..2 * KeyBytes - 1, Byte] of Integer;
    RandomState: Int64;
  end;

procedure ResetTables(var Keys: TCuckooHashSet; M: Integer);
var
  Row, Column: Integer;
begin
  Keys.M := M;
  Keys.Cells := nil;
  SetLength(Keys.Cells, 2 * M);
  for Row := 0 to High(Keys.ByteHashes) do
    for Column := 0 to High(Byte) do
    begin
      Keys.RandomState := Keys.RandomState * 48271 mod MaxLongint;
      Keys.ByteHashes[Row, Column] := Keys.RandomState;
    end;
end;

// Ziarno jest liczbą od 1 do 2^31 - 2.
function CreateSet(Seed: Integer): TCuckooHashSet;
begin
  Result := Default(TCuckooHashSet);
  Result.RandomState := Seed;
  ResetTables(Result, InitialTableLength);
end;

function GetIndex(const Keys: TCuckooHashSet; Side: Integer;
  Key: Int64): Integer;
var
  Hash, I: Integer;
begin
  Hash := 0;
  for I := 0 to KeyBytes - 1 do
  begin
    Hash := Hash xor Keys.ByteHashes[Side * KeyBytes + I, Key and $FF];
    Key := Key shr 8;
  end;
  Result := Side * Keys.M + Hash mod Keys.M;
end;

function FindIndex(const Keys: TCuckooHashSet; Key: Int64): Integer;
var
  Side, Index: Integer;
begin
  for Side := 0 to 1 do
  begin
    Index := GetIndex(Keys, Side, Key);
    if Keys.Cells[Index].IsOccupied and (Keys.Cells[Index].Key = Key) then
      Exit(Index);
  end;
  Result := -1;
end;

// Zwraca komórkę z kluczem, który został bez miejsca, albo komórkę pustą.
function PlaceKey(var Keys: TCuckooHashSet; Key: Int64): TCell;
var
  Turn, Index: Integer;
begin
  for Turn := 0 to MaxEvictions - 1 do
  begin
    Index := GetIndex(Keys, Turn mod 2, Key);
    Result := Keys.Cells[Index];
    Keys.Cells[Index].IsOccupied := True;
    Keys.Cells[Index].Key := Key;
    if not Result.IsOccupied then
      Exit;
    Key := Result.Key;
  end;
end;

function PlaceKeys(var Keys: TCuckooHashSet; const Cells: TCells): Boolean;
var
  Cell: TCell;
begin
  for Cell in Cells do
    if Cell.IsOccupied and PlaceKey(Keys, Cell.Key).IsOccupied then
      Exit(False);
  Result := True;
end;

procedure RehashKeys(var Keys: TCuckooHashSet; M: Integer; ExtraKey: Int64);
var
  OldCells: TCells;
begin
  OldCells := Keys.Cells;
  repeat
    ResetTables(Keys, M);
    // W pustych tablicach pierwszy klucz niczego nie wypycha.
    PlaceKey(Keys, ExtraKey);
  until PlaceKeys(Keys, OldCells);
end;

function ContainsKey(const Keys: TCuckooHashSet; Key: Int64): Boolean;
begin
  Result := FindIndex(Keys, Key) <> -1;
end;

procedure InsertKey(var Keys: TCuckooHashSet; Key: Int64);
var
  Evicted: TCell;
begin
  if ContainsKey(Keys, Key) then
    Exit;
  Inc(Keys.Size);
  if Keys.Size > MaxLoadFactor * Length(Keys.Cells) then
    RehashKeys(Keys, 2 * Keys.M, Key)
  else
  begin
    Evicted := PlaceKey(Keys, Key);
    if Evicted.IsOccupied then
      RehashKeys(Keys, Keys.M, Evicted.Key);
  end;
end;

procedure RemoveKey(var Keys: TCuckooHashSet; Key: Int64);
var
  Index: Integer;
begin
  Index := FindIndex(Keys, Key);
  if Index = -1 then
    Exit;
  Keys.Cells[Index].IsOccupied := False;
  Dec(Keys.Size);
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Keys: TCuckooHashSet;
  Q, I: Integer;
  Command: Char;
  Key: Int64;
begin
  Keys := CreateSet(123456789);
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
end.
