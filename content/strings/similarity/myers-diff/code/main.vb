' Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
' Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
' Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    ' Czy najdalsza ścieżka z r usunięciami opuszcza ten front w dół?
    Function IsInsertion(previous As Integer(), r As Integer) As Boolean
        Return r = 0 OrElse
            (r < previous.Length AndAlso previous(r - 1) < previous(r))
    End Function

    ' Zwraca x tuż po ostatniej zmianie, przed zjazdem po skosach.
    Function GetEntryX(previous As Integer(), r As Integer) As Integer
        Return If(IsInsertion(previous, r), previous(r), previous(r - 1) + 1)
    End Function

    ' Zwraca fronty wszystkich rund poza ostatnią, która sięga celu.
    Function FindFronts(a As String(), b As String()) As List(Of Integer())
        Dim fronts As New List(Of Integer())
        Do
            Dim d = fronts.Count
            ' front(r) to największe x po d zmianach, w tym r usunięciach.
            Dim front(d) As Integer
            For r As Integer = 0 To d
                Dim x = If(d = 0, 0, GetEntryX(fronts(d - 1), r))
                Dim y = x - (2 * r - d)
                While x < a.Length AndAlso y < b.Length AndAlso a(x) = b(y)
                    x += 1
                    y += 1
                End While
                If x >= a.Length AndAlso y >= b.Length Then Return fronts
                front(r) = x
            Next
            fronts.Add(front)
        Loop
    End Function

    Function ComputeMyersDiff(
        a As String(), b As String()
    ) As (Sign As Char, Text As String)()
        Dim fronts = FindFronts(a, b)
        ' Wiersze poznajemy od końca, więc odkładamy je na stos.
        Dim diff As New Stack(Of (Char, String))
        Dim x = a.Length
        Dim y = b.Length
        For d As Integer = fronts.Count To 1 Step -1
            Dim r = (x - y + d) \ 2
            Dim entryX = GetEntryX(fronts(d - 1), r)
            While x > entryX
                x -= 1
                y -= 1
                diff.Push(("="c, a(x)))
            End While
            If IsInsertion(fronts(d - 1), r) Then
                y -= 1
                diff.Push(("+"c, b(y)))
            Else
                x -= 1
                diff.Push(("-"c, a(x)))
            End If
        Next
        ' Został wspólny początek plików, pokonany w rundzie zerowej.
        For i As Integer = x - 1 To 0 Step -1
            diff.Push(("="c, a(i)))
        Next
        Return diff.ToArray()
    End Function

    Function ReadLines(count As Integer) As String()
        Dim lines(count - 1) As String
        For i As Integer = 0 To count - 1
            lines(i) = If(Console.ReadLine(), "")
        Next
        Return lines
    End Function

    Sub Main()
        Dim sizes = Console.ReadLine().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim a = ReadLines(Integer.Parse(sizes(0)))
        Dim b = ReadLines(Integer.Parse(sizes(1)))

        Dim diff = ComputeMyersDiff(a, b)

        Console.WriteLine(diff.Count(Function(line) line.Sign <> "="c))
        For Each line In diff
            Console.WriteLine($"{line.Sign} {line.Text}")
        Next
    End Sub
End Module
