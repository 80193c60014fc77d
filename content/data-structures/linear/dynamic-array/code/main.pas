// Tablica dynamiczna: podwaja pełny blok, a zajęty w ćwierci zmniejsza.
// Wejście: q, a potem q poleceń wstawienia, usunięcia, odczytu lub zmiany.
// Wyjście: wyniki poleceń (lub BRAK), rozmiar i pojemność, elementy.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TDynamicArray = record
    Items: array of Int64; // Długość tego bloku to pojemność.
    Size: Integer;
  end;

procedure CheckIndex(Index, MaxIndex: Integer);
begin
  if (Index < 0) or (Index > MaxIndex) then
    raise EArgumentOutOfRangeException.CreateFmt('invalid index %d', [Index]);
end;

function CreateArray: TDynamicArray;
begin
  Result := Default(TDynamicArray);
  SetLength(Result.Items, 1);
end;

function GetItem(const A: TDynamicArray; Index: Integer): Int64;
begin
  CheckIndex(Index, A.Size - 1);
  Result := A.Items[Index];
end;

procedure SetItem(var A: TDynamicArray; Index: Integer; Value: Int64);
begin
  CheckIndex(Index, A.Size - 1);
  A.Items[Index] := Value;
end;

procedure InsertItem(var A: TDynamicArray; Index: Integer; Value: Int64);
var
  J: Integer;
begin
  CheckIndex(Index, A.Size);
  // SetLength samo kopiuje elementy, jeśli musi przenieść blok.
  if A.Size = Length(A.Items) then
    SetLength(A.Items, 2 * A.Size);
  // Idziemy od końca, żeby nie nadpisać elementu przed przesunięciem.
  for J := A.Size downto Index + 1 do
    A.Items[J] := A.Items[J - 1];
  A.Items[Index] := Value;
  Inc(A.Size);
end;

procedure AppendItem(var A: TDynamicArray; Value: Int64);
begin
  InsertItem(A, A.Size, Value);
end;

function RemoveItem(var A: TDynamicArray; Index: Integer): Int64;
var
  Capacity, J: Integer;
begin
  Result := GetItem(A, Index);
  for J := Index to A.Size - 2 do
    A.Items[J] := A.Items[J + 1];
  Dec(A.Size);
  Capacity := Length(A.Items);
  // Po zmniejszeniu połowa bloku nadal jest wolna.
  if (Capacity > 1) and (A.Size <= Capacity div 4) then
    SetLength(A.Items, Capacity div 2);
end;

procedure RunCommand(var A: TDynamicArray; const Tokens: TStringArray);
begin
  case Tokens[0] of
    'append': AppendItem(A, StrToInt64(Tokens[1]));
    'insert': InsertItem(A, StrToInt(Tokens[1]), StrToInt64(Tokens[2]));
    'set': SetItem(A, StrToInt(Tokens[1]), StrToInt64(Tokens[2]));
    'remove': WriteLn(RemoveItem(A, StrToInt(Tokens[1])));
    'get': WriteLn(GetItem(A, StrToInt(Tokens[1])));
  end;
end;

var
  A: TDynamicArray;
  CommandCount, I: Integer;
  Line: string;
begin
  A := CreateArray;
  ReadLn(CommandCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Line);
    try
      RunCommand(A, Line.Split([' ']));
    except
      on EArgumentOutOfRangeException do
        WriteLn('BRAK');
    end;
  end;
  WriteLn(A.Size, ' ', Length(A.Items));
  for I := 0 to A.Size - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(A.Items[I]);
  end;
  WriteLn;
end.
