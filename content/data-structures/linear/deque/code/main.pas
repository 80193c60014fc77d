// Kolejka dwustronna w buforze cyklicznym, który podwaja pojemność.
// Wejście: q, a potem q poleceń dodania, pobrania lub odczytu elementu.
// Wyjście: pobrane i odczytane wartości (lub BRAK), na końcu cała kolejka.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  InitialCapacity = 4;

type
  TItems = array of Int64;
  TDeque = record
    Items: TItems;
    Head, Size: Integer;
  end;

function CreateDeque: TDeque;
begin
  Result := Default(TDeque);
  SetLength(Result.Items, InitialCapacity);
end;

function GetCellIndex(const Deque: TDeque; Index: Integer): Integer;
begin
  Result := (Deque.Head + Index) mod Length(Deque.Items);
end;

function GetItem(const Deque: TDeque; Index: Integer): Int64;
begin
  if (Index < 0) or (Index >= Deque.Size) then
    raise EArgumentOutOfRangeException.CreateFmt('invalid index %d', [Index]);
  Result := Deque.Items[GetCellIndex(Deque, Index)];
end;

function GetFront(const Deque: TDeque): Int64;
begin
  Result := GetItem(Deque, 0);
end;

function GetBack(const Deque: TDeque): Int64;
begin
  Result := GetItem(Deque, Deque.Size - 1);
end;

procedure GrowIfFull(var Deque: TDeque);
var
  Block: TItems = nil;
  I: Integer;
begin
  if Deque.Size < Length(Deque.Items) then
    Exit;
  // Kopiujemy według numerów, bo kolejka może być zawinięta.
  SetLength(Block, 2 * Deque.Size);
  for I := 0 to Deque.Size - 1 do
    Block[I] := GetItem(Deque, I);
  Deque.Items := Block;
  Deque.Head := 0;
end;

procedure PushBack(var Deque: TDeque; Value: Int64);
begin
  GrowIfFull(Deque);
  Deque.Items[GetCellIndex(Deque, Deque.Size)] := Value;
  Inc(Deque.Size);
end;

procedure PushFront(var Deque: TDeque; Value: Int64);
begin
  GrowIfFull(Deque);
  // Krok w lewo zapisany tak, żeby reszta nie wyszła ujemna.
  Deque.Head := GetCellIndex(Deque, Length(Deque.Items) - 1);
  Deque.Items[Deque.Head] := Value;
  Inc(Deque.Size);
end;

function PopBack(var Deque: TDeque): Int64;
begin
  Result := GetBack(Deque);
  Dec(Deque.Size);
end;

function PopFront(var Deque: TDeque): Int64;
begin
  Result := GetFront(Deque);
  Deque.Head := GetCellIndex(Deque, 1);
  Dec(Deque.Size);
end;

procedure RunCommand(var Deque: TDeque; const Tokens: TStringArray);
begin
  case Tokens[0] of
    'push_front': PushFront(Deque, StrToInt64(Tokens[1]));
    'push_back': PushBack(Deque, StrToInt64(Tokens[1]));
    'pop_front': WriteLn(PopFront(Deque));
    'pop_back': WriteLn(PopBack(Deque));
    'front': WriteLn(GetFront(Deque));
    'back': WriteLn(GetBack(Deque));
    'get': WriteLn(GetItem(Deque, StrToInt(Tokens[1])));
  end;
end;

var
  Deque: TDeque;
  CommandCount, I: Integer;
  Line: string;
begin
  Deque := CreateDeque;
  ReadLn(CommandCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Line);
    try
      RunCommand(Deque, Line.Split([' ']));
    except
      on EArgumentOutOfRangeException do
        WriteLn('BRAK');
    end;
  end;
  for I := 0 to Deque.Size - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(GetItem(Deque, I));
  end;
  WriteLn;
end.
