// Adresowanie otwarte z haszowaniem podwójnym: zbiór liczb całkowitych.
// Wejście: q, a potem q poleceń: + x (wstaw), - x (usuń), ? x (szukaj).
// Wyjście: TAK lub NIE dla każdego wyszukiwania.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  MinCapacity = 11;

type
  // SetLength nadaje nowym komórkom pierwszy z tych stanów.
  TCellState = (csEmpty, csOccupied, csTombstone);
  TCell = record
    State: TCellState;
    Key: Int64;
  end;
  TCells = array of TCell;
  TOpenAddressingSet = record
    Cells: TCells;
    Size: Integer;
    UsedCount: Integer; // klucze razem z nagrobkami
  end;

function CreateSet: TOpenAddressingSet;
begin
  Result := Default(TOpenAddressingSet);
  SetLength(Result.Cells, MinCapacity);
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

// Wynik jest nieujemny także dla ujemnego klucza.
function GetRemainder(Key: Int64; Modulus: Integer): Integer;
begin
  Result := (Key mod Modulus + Modulus) mod Modulus;
end;

// Rozmiar jest liczbą pierwszą, więc każdy krok obchodzi całą tablicę.
function GetNextIndex(Index: Integer; Key: Int64; Capacity: Integer): Integer;
var
  Step: Integer;
begin
  Step := 1 + GetRemainder(Key, Capacity - 1);
  Result := (Index + Step) mod Capacity;
end;

function FindIndex(const Cells: TCells; Key: Int64): Integer;
var
  Index: Integer;
begin
  // Pętla się skończy, bo ponad połowa komórek jest pusta.
  Index := GetRemainder(Key, Length(Cells));
  while Cells[Index].State <> csEmpty do
  begin
    if (Cells[Index].State = csOccupied) and (Cells[Index].Key = Key) then
      Exit(Index);
    Index := GetNextIndex(Index, Key, Length(Cells));
  end;
  Result := -1;
end;

procedure PlaceKey(var Keys: TOpenAddressingSet; Key: Int64);
var
  Index: Integer;
begin
  Index := GetRemainder(Key, Length(Keys.Cells));
  while Keys.Cells[Index].State = csOccupied do
    Index := GetNextIndex(Index, Key, Length(Keys.Cells));
  if Keys.Cells[Index].State = csEmpty then
    Inc(Keys.UsedCount);
  Keys.Cells[Index].State := csOccupied;
  Keys.Cells[Index].Key := Key;
end;

procedure RebuildTable(var Keys: TOpenAddressingSet);
var
  OldCells: TCells;
  Cell: TCell;
  Capacity: Integer;
begin
  Capacity := Max(MinCapacity, 4 * Keys.Size);
  while not IsPrime(Capacity) do
    Inc(Capacity);
  OldCells := Keys.Cells;
  // Bez tego przypisania SetLength skopiowałoby stare komórki.
  Keys.Cells := nil;
  SetLength(Keys.Cells, Capacity);
  Keys.UsedCount := 0;
  for Cell in OldCells do
    if Cell.State = csOccupied then
      PlaceKey(Keys, Cell.Key);
end;

function ContainsKey(const Keys: TOpenAddressingSet; Key: Int64): Boolean;
begin
  Result := FindIndex(Keys.Cells, Key) <> -1;
end;

procedure InsertKey(var Keys: TOpenAddressingSet; Key: Int64);
begin
  if ContainsKey(Keys, Key) then
    Exit;
  PlaceKey(Keys, Key);
  Inc(Keys.Size);
  if 2 * Keys.UsedCount > Length(Keys.Cells) then
    RebuildTable(Keys);
end;

procedure RemoveKey(var Keys: TOpenAddressingSet; Key: Int64);
var
  Index: Integer;
begin
  Index := FindIndex(Keys.Cells, Key);
  if Index = -1 then
    Exit;
  Keys.Cells[Index].State := csTombstone;
  Dec(Keys.Size);
end;

const
  Answers: array[Boolean] of string = ('NIE', 'TAK');
var
  Keys: TOpenAddressingSet;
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
end.
