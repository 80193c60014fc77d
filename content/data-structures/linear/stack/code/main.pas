// Stos w tablicy, która po zapełnieniu podwaja długość.
// Wejście: q, a potem q poleceń: push x, pop, top lub size.
// Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  InitialCapacity = 4;

type
  TStack = record
    Items: array of Int64;
    Size: Integer; // Zarazem indeks pierwszej wolnej komórki.
  end;

function CreateStack: TStack;
begin
  Result := Default(TStack);
  SetLength(Result.Items, InitialCapacity);
end;

procedure Push(var Stack: TStack; Value: Int64);
begin
  if Stack.Size = Length(Stack.Items) then
    SetLength(Stack.Items, 2 * Stack.Size);
  Stack.Items[Stack.Size] := Value;
  Inc(Stack.Size);
end;

function GetTop(const Stack: TStack): Int64;
begin
  if Stack.Size = 0 then
    raise Exception.Create('stack is empty');
  Result := Stack.Items[Stack.Size - 1];
end;

function Pop(var Stack: TStack): Int64;
begin
  Result := GetTop(Stack);
  Dec(Stack.Size);
end;

var
  Stack: TStack;
  CommandCount, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  Stack := CreateStack;
  ReadLn(CommandCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' ']);
    if Tokens[0] = 'push' then
      Push(Stack, StrToInt64(Tokens[1]))
    else if Tokens[0] = 'size' then
      WriteLn(Stack.Size)
    else if Stack.Size = 0 then
      WriteLn('BRAK')
    else if Tokens[0] = 'pop' then
      WriteLn(Pop(Stack))
    else
      WriteLn(GetTop(Stack));
  end;
end.
