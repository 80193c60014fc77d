' Wzór Zellera: wyznacza dzień tygodnia w kalendarzu gregoriańskim.
' Wejście: q, a potem q dat w postaci: dzień, miesiąc, rok.
' Wyjście: dla każdej daty numer od 1 (poniedziałek) do 7 (niedziela).
Option Strict On

Imports System

Module Program
    Function GetDayOfWeek(
        day As Integer, month As Integer, year As Integer
    ) As Integer
        ' Styczeń i luty to miesiące 13 i 14 poprzedniego roku.
        If month <= 2 Then
            month += 12
            year -= 1
        End If
        Dim monthShift As Integer = (13 * (month + 1)) \ 5
        Dim yearShift As Integer = year + year \ 4 - year \ 100 + year \ 400
        Dim daysSinceSaturday As Integer = (day + monthShift + yearShift) Mod 7
        ' Sobota wypada pięć dni po poniedziałku, od którego numerujemy.
        Return (daysSinceSaturday + 5) Mod 7 + 1
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim dateCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To dateCount - 1
            Dim day As Integer = Integer.Parse(tokens(3 * i + 1))
            Dim month As Integer = Integer.Parse(tokens(3 * i + 2))
            Dim year As Integer = Integer.Parse(tokens(3 * i + 3))
            Console.WriteLine(GetDayOfWeek(day, month, year))
        Next
    End Sub
End Module
