' Metoda Gaussa: wyznacza datę Wielkanocy w kalendarzu gregoriańskim.
' Wejście: q, a potem q lat, od roku 1583 wzwyż.
' Wyjście: dla każdego roku dzień i miesiąc Wielkanocy.
Option Strict On

Imports System

Module Program
    Function GetEasterDate(
        year As Integer
    ) As (Day As Integer, Month As Integer)
        ' Przesunięcia pełni i dni tygodnia (M i N) zależą tylko od stulecia.
        Dim century As Integer = year \ 100
        Dim solarCorrection As Integer = century - century \ 4
        Dim lunarCorrection As Integer = (8 * century + 13) \ 25
        Dim moonShift As Integer =
            (15 + solarCorrection - lunarCorrection) Mod 30
        Dim weekShift As Integer = (4 + solarCorrection) Mod 7

        ' Pełnia paschalna wypada d dni po 21 marca.
        Dim a As Integer = year Mod 19
        Dim d As Integer = (19 * a + moonShift) Mod 30
        ' Nie może wypaść po 18 kwietnia ani powtórzyć daty w cyklu 19 lat.
        If d = 29 OrElse (d = 28 AndAlso a > 10) Then
            d -= 1
        End If

        ' Od dnia po pełni do niedzieli brakuje e dni.
        Dim e As Integer =
            (2 * (year Mod 4) + 4 * (year Mod 7) + 6 * d + weekShift) Mod 7
        Dim marchDay As Integer = 22 + d + e
        If marchDay <= 31 Then
            Return (marchDay, 3)
        End If
        Return (marchDay - 31, 4)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim yearCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To yearCount
            Dim easter = GetEasterDate(Integer.Parse(tokens(i)))
            Console.WriteLine($"{easter.Day} {easter.Month}")
        Next
    End Sub
End Module
