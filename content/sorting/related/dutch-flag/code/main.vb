' Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
' Wejście: n i x, a potem n liczb.
' Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function PartitionDutchFlag(
        values As Integer(), pivot As Integer
    ) As (Left As Integer, Right As Integer)
        ' Mniejsze są przed left, równe w [left, i), a większe od right.
        Dim left As Integer = 0
        Dim i As Integer = 0
        Dim right As Integer = values.Length
        While i < right
            If values(i) < pivot Then
                SwapValues(values(i), values(left))
                left += 1
                i += 1
            ElseIf values(i) > pivot Then
                ' Z prawej przychodzi element niezbadany, więc i nie rośnie.
                right -= 1
                SwapValues(values(i), values(right))
            Else
                i += 1
            End If
        End While
        Return (left, right)
    End Function

    Private Sub SwapValues(ByRef first As Integer, ByRef second As Integer)
        Dim saved As Integer = first
        first = second
        second = saved
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim pivot As Integer = Integer.Parse(tokens(1))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 2))
        Next

        Dim bounds = PartitionDutchFlag(values, pivot)

        Console.WriteLine($"{bounds.Left} {bounds.Right}")
        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module
