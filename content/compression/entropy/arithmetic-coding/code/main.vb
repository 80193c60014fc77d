' Kodowanie arytmetyczne: zapisuje tekst jako jeden ułamek dwójkowy.
' Wejście: wiersz znaków ASCII.
' Wyjście: bity ułamka, a pod nimi odczytany z nich tekst.
Option Strict On
Option Infer On

Imports System
Imports System.Text

Module Program
    Const AlphabetSize As Integer = 256
    Const Precision As Integer = 32
    Const Full As Long = 1L << Precision
    Const Half As Long = Full \ 2
    Const Quarter As Long = Full \ 4
    ReadOnly Offsets As Long() = {0, Half, Quarter}

    ' Przedział [Low, High), w którym Full oznacza jedynkę.
    Class Interval
        Public Property Low As Long = 0
        Public Property High As Long = Full

        Public Sub NarrowToSymbol(symbol As Integer, starts As Integer())
            Dim n As Integer = starts(AlphabetSize)
            Dim width As Long = High - Low
            High = Low + (width * starts(symbol + 1)) \ n
            Low += (width * starts(symbol)) \ n
        End Sub

        ' Skaluje przedział, jeśli można, a przesunięcie zapisuje w offset.
        Public Function DoubleWidth(ByRef offset As Long) As Boolean
            For Each candidate As Long In Offsets
                If candidate <= Low AndAlso High <= candidate + Half Then
                    offset = candidate
                    Low = 2 * (Low - offset)
                    High = 2 * (High - offset)
                    Return True
                End If
            Next
            Return False
        End Function
    End Class

    ' Pole x podaje, ile znaków tekstu ma kod mniejszy niż x.
    Function BuildModel(text As Byte()) As Integer()
        Dim starts(AlphabetSize) As Integer
        For Each symbol As Byte In text
            starts(symbol + 1) += 1
        Next
        For symbol As Integer = 1 To AlphabetSize
            starts(symbol) += starts(symbol - 1)
        Next
        Return starts
    End Function

    Function EncodeArithmetic(text As Byte(), starts As Integer()) As String
        Dim interval As New Interval
        Dim bits As New StringBuilder
        Dim pendingCount As Integer = 0
        Dim offset As Long
        For Each symbol As Byte In text
            interval.NarrowToSymbol(symbol, starts)
            While interval.DoubleWidth(offset)
                If offset = Quarter Then
                    pendingCount += 1
                Else
                    bits.Append(If(offset = 0, "0"c, "1"c))
                    bits.Append(If(offset = 0, "1"c, "0"c), pendingCount)
                    pendingCount = 0
                End If
            End While
        Next
        ' Przedział zawiera teraz Half, czyli jedynkę i same zera.
        Return bits.Append("1"c).ToString()
    End Function

    ' Za ostatnim bitem ułamka czytamy zera.
    Function ReadBit(bits As String, ByRef position As Integer) As Integer
        Dim isSet = position < bits.Length AndAlso bits(position) = "1"c
        position += 1
        Return If(isSet, 1, 0)
    End Function

    Function DecodeArithmetic(bits As String, starts As Integer()) As Byte()
        Dim position As Integer = 0
        Dim value As Long = 0
        While position < Precision
            value = 2 * value + ReadBit(bits, position)
        End While
        Dim n As Integer = starts(AlphabetSize)
        Dim interval As New Interval
        Dim text(n - 1) As Byte
        Dim offset As Long
        For i As Integer = 0 To n - 1
            Dim width As Long = interval.High - interval.Low
            ' Największa suma liczników, której granica nie przekracza value.
            Dim rank As Long = ((value - interval.Low + 1) * n - 1) \ width
            Dim symbol As Integer = 0
            While starts(symbol + 1) <= rank
                symbol += 1
            End While
            text(i) = CByte(symbol)
            interval.NarrowToSymbol(symbol, starts)
            While interval.DoubleWidth(offset)
                value = 2 * (value - offset) + ReadBit(bits, position)
            End While
        Next
        Return text
    End Function

    Sub Main()
        Dim text As Byte() = Encoding.UTF8.GetBytes(If(Console.ReadLine(), ""))
        Dim starts As Integer() = BuildModel(text)
        Dim bits As String = EncodeArithmetic(text, starts)
        Dim decoded As Byte() = DecodeArithmetic(bits, starts)
        Console.WriteLine(bits)
        Console.WriteLine(Encoding.UTF8.GetString(decoded))
    End Sub
End Module
