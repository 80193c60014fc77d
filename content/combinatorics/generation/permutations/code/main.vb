' Generowanie permutacji: wypisuje je w porządku leksykograficznym.
' Wejście: n, a potem n liczb, które mogą się powtarzać.
' Wyjście: różne permutacje, po jednej w wierszu, a na końcu ich liczba.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Zamienia permutację na następną. Dla ostatniej zwraca fałsz.
    Function AdvancePermutation(values As Integer()) As Boolean
        ' Nierosnącej końcówki nie da się już zwiększyć.
        Dim i As Integer = values.Length - 2
        While i >= 0 AndAlso values(i) >= values(i + 1)
            i -= 1
        End While
        If i < 0 Then
            Return False
        End If
        Dim pivot As Integer = values(i)
        Dim j As Integer = values.Length - 1
        While values(j) <= pivot
            j -= 1
        End While
        values(i) = values(j)
        values(j) = pivot
        ' Końcówka nadal jest nierosnąca, więc odwrócenie ją sortuje.
        Array.Reverse(values, i + 1, values.Length - i - 1)
        Return True
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim values(n - 1) As Integer
        For i As Integer = 0 To n - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        Array.Sort(values)
        Dim permutationCount As Long = 0
        Do
            Console.WriteLine(String.Join(" ", values))
            permutationCount += 1
        Loop While AdvancePermutation(values)
        Console.WriteLine(permutationCount)
    End Sub
End Module
